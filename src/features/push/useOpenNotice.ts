import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { ROLES } from '@domain/account';
import { id } from '@domain/fields';
import type { PushLink } from '@domain/ports';
import { markOpened } from '@/api/notices';
import { services } from '@/config/services';
import { useMember } from '@/hooks/useMember';
import { switchRole } from '@/store/session';

/** Opens what a notice is about, in the role that it was sent to. One meant for another account opens nothing. */
export function useOpenNotice(): (link: PushLink, unread?: boolean) => void {
  const navigation = useNavigation();
  const { user } = useMember();
  return ({ userId, role, inboxId, cleaningId }, unread = true) => {
    if (userId !== user.id) return;
    if (unread) markOpened(inboxId);
    if (user.roles.includes(role)) switchRole(role);
    if (cleaningId) navigation.navigate('Cleaning', { cleaningId, inboxId });
    else navigation.navigate('Inbox');
  };
}

const pushLink = z.object({
  userId: id,
  role: z.enum(ROLES),
  inboxId: z.string().regex(/^[\w-]+$/),
  cleaningId: id.nullable().default(null),
});

export function usePushTaps(): void {
  const open = useOpenNotice();
  const onTap = useEffectEvent((data: unknown) => {
    const link = pushLink.safeParse(data);
    if (link.success) open(link.data);
  });
  useEffect(() => services().push.onTap((data) => onTap(data)), []);
}
