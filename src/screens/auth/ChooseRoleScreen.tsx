import type { ReactElement } from 'react';
import { endAuth } from '@/api/auth';
import { Welcome } from '@/components/home/Welcome';
import { RoleForm } from '@/components/people/RoleForm';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';

export function ChooseRoleScreen(): ReactElement {
  const leave = useAction(endAuth);
  return (
    <Welcome title={t('role.question')}>
      <RoleForm />
      <Button look="quiet" label={t('settings.signOut')} onPress={leave.run} />
    </Welcome>
  );
}
