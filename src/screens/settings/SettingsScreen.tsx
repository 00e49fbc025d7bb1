import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { accountDetails } from '@/api/auth';
import { profileSource } from '@/api/users';
import { Avatar } from '@/components/people/Avatar';
import { nameWithCode } from '@/components/people/ProfileSummary';
import { DaysOff } from '@/components/settings/DaysOff';
import { NoticeSettings } from '@/components/settings/NoticeSettings';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Body, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { deleteAccount, signOut } from '@/features/session/leave';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { switchRole } from '@/store/session';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { user, role } = useMember();
  const profile = useLive(role === 'manager' ? profileSource(user.id) : null).data;
  const leave = useAction(signOut);
  const erase = useAction(deleteAccount);
  const other = role === 'host' ? 'manager' : 'host';
  const showOther = (): void => {
    switchRole(other);
    navigation.navigate('Tabs', { screen: 'Home' });
  };

  return (
    <Screen title={t('tab.Settings')}>
      <Body>
        <Avatar large name={user.displayName} photoId={profile?.photoId} />
        <Column gap="none">
          <Text variant="heading" center>
            {profile ? nameWithCode(profile) : user.displayName}
          </Text>
          <Text variant="small" color="muted" center>
            {accountDetails().email}
          </Text>
        </Column>
        <Card>
          <MenuRow
            icon="person-outline"
            label={t('profile.title')}
            onPress={() => navigation.navigate('Profile')}
          />
          {role === 'manager' && (
            <MenuRow
              icon="people-outline"
              label={t('hosts.title')}
              onPress={() => navigation.navigate('Hosts')}
            />
          )}
          {user.roles.includes(other) ? (
            <MenuRow icon="swap-horizontal" label={t(`settings.switchTo.${other}`)} onPress={showOther} />
          ) : (
            <MenuRow
              icon="add"
              label={t(`settings.addRole.${other}`)}
              onPress={() => navigation.navigate('AddRole')}
            />
          )}
        </Card>
        {role === 'manager' && <DaysOff />}
        <NoticeSettings />
        <Card>
          <MenuRow
            tone="danger"
            icon="log-out-outline"
            label={t('settings.signOut')}
            disabled={leave.busy}
            onPress={leave.run}
          />
          <MenuRow
            tone="danger"
            icon="trash-outline"
            label={t('settings.delete')}
            disabled={erase.busy}
            onPress={erase.run}
          />
        </Card>
      </Body>
    </Screen>
  );
}
