import { useNavigation } from '@react-navigation/native';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { REMINDER_KINDS } from '@domain/notices/kinds';
import { Banner } from '@/components/ui/Banner';
import { usePush } from '@/features/push/registration';
import { useAction } from '@/hooks/useAction';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';

/** Says so when something keeps pushes from this person. */
export function PushBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { notify } = useMember().user;
  const { denied, channelOff } = usePush();
  const settings = useAction(openSettings);
  const isMuted = REMINDER_KINDS.some((kind) => !notify[kind]);
  const cause = denied ? 'pushOff' : channelOff ? 'channelOff' : isMuted && 'muted';
  if (!cause) return null;
  const open = (): void =>
    cause === 'muted' ? navigation.navigate('Tabs', { screen: 'Settings' }) : settings.run();
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      text={t(`home.${cause}`)}
      detail={t(`home.${cause}Detail`)}
      onPress={open}
    />
  );
}
