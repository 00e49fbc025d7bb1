import type { ReactElement } from 'react';
import { Welcome } from '@/components/home/Welcome';
import { LoginForm } from '@/components/people/LoginForm';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  return (
    <Welcome title={t('auth.welcome')}>
      <LoginForm mode="signIn" />
      <Column gap="none">
        <Button look="plain" label={t('auth.toSignUp')} onPress={() => navigation.navigate('SignUp')} />
        <Button look="quiet" label={t('auth.forgot')} onPress={() => navigation.navigate('ResetPassword')} />
      </Column>
    </Welcome>
  );
}
