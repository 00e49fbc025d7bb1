import { type ReactElement, useState } from 'react';
import { resetForm } from '@domain/account';
import { sendPasswordReset } from '@/api/auth';
import { Submit } from '@/components/form/Submit';
import { EMAIL_INPUT, TextField } from '@/components/form/TextField';
import { Welcome } from '@/components/home/Welcome';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function ResetPasswordScreen({ navigation }: ScreenProps<'ResetPassword'>): ReactElement {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSubmitForm(resetForm, { email: '' }, async ({ email }) => {
    await sendPasswordReset(email);
    setSentTo(email);
  });
  return (
    <Welcome title={t('auth.resetTitle')}>
      <TextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={form.submit}
        {...EMAIL_INPUT}
      />
      {sentTo ? (
        <Banner tone="success" icon="mail-outline" text={t('auth.resetSent', { email: sentTo })} />
      ) : null}
      <Submit form={form} label={t('auth.sendReset')} />
      <Button look="plain" label={t('auth.toSignIn')} onPress={navigation.goBack} />
    </Welcome>
  );
}
