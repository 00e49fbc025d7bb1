import type { ReactElement } from 'react';
import { mayAnswerIds } from '@domain/answers';
import { isOpen } from '@domain/cleaning';
import { HostsView } from '@/components/cleanings/HostsView';
import { ManagersView } from '@/components/cleanings/ManagersView';
import { WithCleaning } from '@/components/cleanings/WithCleaning';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function CleaningScreen({ route: { params }, navigation }: ScreenProps<'Cleaning'>): ReactElement {
  const { user, role } = useMember();
  const title = t('cleaning.title');
  const edit = (
    <IconButton
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('EditCleaning', { cleaningId: params.cleaningId })}
    />
  );
  return (
    <WithCleaning {...params} title={title}>
      {(cleaning) =>
        cleaning.hostId === user.id && (role === 'host' || !mayAnswerIds(cleaning).includes(user.id)) ? (
          <Screen title={title} actions={isOpen(cleaning) && edit}>
            <HostsView cleaning={cleaning} />
          </Screen>
        ) : (
          <Screen title={title}>
            <ManagersView cleaning={cleaning} />
          </Screen>
        )
      }
    </WithCleaning>
  );
}
