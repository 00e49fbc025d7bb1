import type { ReactElement } from 'react';
import { signInForm, signUpForm } from '@domain/account';
import { signIn, signInSocially, signUp } from '@/api/auth';
import { Submit } from '@/components/form/Submit';
import { EMAIL_INPUT, EXACT_TEXT, TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { services } from '@/config/services';
import { useAction } from '@/hooks/useAction';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';

const MODES = {
  signIn: { schema: signInForm, send: signIn, password: 'current-password' },
  signUp: { schema: signUpForm, send: signUp, password: 'new-password' },
} as const;

export function LoginForm({ mode }: { mode: keyof typeof MODES }): ReactElement {
  const { schema, send, password } = MODES[mode];
  const form = useSubmitForm(schema, { email: '', password: '' }, send);
  const social = useAction(signInSocially);
  const provider = services().social;
  return (
    <>
      <TextField control={form.control} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
      <TextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        secureTextEntry
        autoComplete={password}
        onSubmitEditing={form.submit}
        {...EXACT_TEXT}
      />
      <Submit form={form} label={t(`auth.${mode}`)} />
      {provider && (
        <Button
          look="soft"
          label={t('auth.social', { name: provider.name })}
          busy={social.busy}
          onPress={() => social.run(provider)}
        />
      )}
    </>
  );
}
