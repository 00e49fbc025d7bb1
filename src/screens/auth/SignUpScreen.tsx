import type { ReactElement } from 'react';
import { Welcome } from '@/components/home/Welcome';
import { LoginForm } from '@/components/people/LoginForm';
import { Button } from '@/components/ui/Button';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  return (
    <Welcome title={t('auth.toSignUp')}>
      <LoginForm mode="signUp" />
      <Button look="plain" label={t('auth.toSignIn')} onPress={navigation.goBack} />
    </Welcome>
  );
}
