import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { roleForm, ROLES, type User } from '@domain/account';
import { accountDetails } from '@/api/auth';
import { addRole } from '@/api/users';
import { ChoiceField, REGION_CHOICES } from '@/components/form/ChoiceField';
import { Submit } from '@/components/form/Submit';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { Option } from '@/components/ui/Option';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { language, t } from '@/i18n';

/** Takes a new account's first role, or a `user`'s second. */
export function RoleForm({ user, onAdded }: { user?: User; onAdded?(): void }): ReactElement {
  const offered = ROLES.filter((role) => !user?.roles.includes(role));
  const initial = { role: offered[0], displayName: user?.displayName ?? accountDetails().name, area: null };
  const form = useSubmitForm(roleForm, initial, async (choice) => {
    await addRole({ ...choice, language: language() });
    onAdded?.();
  });
  const { value: chosen, onChange } = useController({ control: form.control, name: 'role' }).field;
  return (
    <>
      <Card>
        <Column role="radiogroup">
          {offered.map((role) => (
            <Option
              key={role}
              label={t(`role.${role}`)}
              detail={t(`role.${role}Detail`)}
              selected={role === chosen}
              onPress={() => onChange(role)}
            />
          ))}
        </Column>
      </Card>
      {!user && (
        <TextField control={form.control} name="displayName" label={t('profile.name')} autoComplete="name" />
      )}
      {chosen === 'manager' && (
        <ChoiceField control={form.control} name="area" label={t('profile.area')} choices={REGION_CHOICES} />
      )}
      <Submit form={form} label={t('common.continue')} />
    </>
  );
}
