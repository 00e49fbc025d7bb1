import { type ReactElement, useState } from 'react';
import { RoleForm } from '@/components/people/RoleForm';
import { Body, Screen } from '@/components/ui/Screen';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function AddRoleScreen({ navigation }: ScreenProps<'AddRole'>): ReactElement {
  // The user as the screen opened, so that the form does not empty when the role arrives.
  const [user] = useState(useMember().user);
  return (
    <Screen title={t('settings.addRoleTitle')}>
      <Body>
        <RoleForm user={user} onAdded={() => navigation.popTo('Tabs')} />
      </Body>
    </Screen>
  );
}
