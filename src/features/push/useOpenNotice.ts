import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { pushLink, type PushLink } from '@domain/ports';
import { markOpened } from '@/api/notices';
import { services } from '@/config/services';
import { useMember } from '@/hooks/useMember';
import { switchRole } from '@/store/session';

/** Opens what a notice is about, in the role that it was sent to. One meant for another account opens nothing. */
export function useOpenNotice(): (link: PushLink, unread?: boolean) => void {
  const navigation = useNavigation();
  const { user } = useMember();
  return (
    { userId, role, inboxId, cleaningId, date, threadId, accommodationId, postingId, offerId },
    unread = true,
  ) => {
    if (userId !== user.id) return;
    if (unread && inboxId) markOpened(inboxId);
    if (user.roles.includes(role)) switchRole(role);
    if (cleaningId) navigation.navigate('Cleaning', { cleaningId, inboxId });
    else if (offerId) navigation.navigate('OfferedRun', { offerId });
    else if (date) navigation.navigate('Day', { date });
    else if (threadId) navigation.navigate('ChatRoom', { threadId });
    else if (accommodationId) navigation.navigate('Place', { accommodationId });
    else if (postingId && role === 'host') navigation.navigate('Posting', { postingId });
    else navigation.navigate('Inbox');
  };
}

export function usePushTaps(): void {
  const open = useOpenNotice();
  const onTap = useEffectEvent((data: unknown) => {
    const link = pushLink.safeParse(data);
    if (link.success) open(link.data);
  });
  useEffect(() => services().push.onTap((data) => onTap(data)), []);
}
