import type { User } from '@domain/account';
import { endAuth, watchAuth } from '@/api/auth';
import { userSource } from '@/api/users';
import type { Stop } from '@/config/services';
import { keepForOffline, keptPrefix } from '@/features/offline/kept';
import { load, removeAll, save } from '@/features/offline/storage';
import { captureKey, resumeCapture } from '@/features/photos/capture';
import { queue, queueKey } from '@/features/queue';
import { problemText } from '@/i18n/problems';
import { onReconnect } from '@/store/connection';
import { peek, resetLive, retain, useLiveStore } from '@/store/live';
import { toast } from '@/store/prompts';
import { queryClient } from '@/store/queryClient';
import { type Member, memberSchema, useSession } from '@/store/session';

const MEMBER_KEY = 'member';

function showUser(user: User | null): void {
  const shown = useSession.getState().member?.role;
  const role = user?.roles.find((held) => held === shown) ?? user?.roles[0];
  useSession.setState(
    user && role ? { stage: 'ready', member: { user, role } } : { stage: 'choosingRole', member: null },
  );
}

/** Starts all that runs while one account is signed in. */
async function enter(userId: string, remembered: Member | null): Promise<Stop> {
  const [stopKeeping] = await Promise.all([
    keepForOffline(userId, remembered?.user.roles ?? []),
    queue.open(queueKey(userId)),
  ]);
  if (remembered) useSession.setState({ stage: 'ready', member: remembered });

  resumeCapture(userId).catch((error: unknown) => toast(problemText(error), 'danger'));

  const source = userSource(userId);
  const stops = [
    useLiveStore.subscribe((now, before) => {
      if (now[source.key] === before[source.key]) return;
      const { data, error } = peek(source);
      // The rules hide the user document once deletion has been requested, from this phone or another.
      if (error === 'denied') void endAuth();
      else if (data !== undefined) showUser(data);
    }),
    useSession.subscribe(({ member }) => member && void save(MEMBER_KEY, member)),
    retain(source),
    stopKeeping,
    onReconnect(() => queue.wake()),
  ];
  return () => {
    stops.forEach((stop) => stop());
    queue.close();
    resetLive();
    queryClient.clear();
  };
}

/** Follows Firebase Auth. The last member is shown before Auth has answered, because with no signal that takes long. */
export function watchSession(): Stop {
  let current: { userId: string; leave: Stop } | null = null;

  async function become(userId: string | null, remembered: Member | null = null): Promise<void> {
    if (current?.userId === userId) return;
    if (current) {
      current.leave();
      await removeAll(MEMBER_KEY, keptPrefix(current.userId), captureKey(current.userId));
    }
    useSession.setState({ stage: userId ? 'loading' : 'signedOut', member: null });
    current = userId ? { userId, leave: await enter(userId, remembered) } : null;
  }

  let inOrder = load(MEMBER_KEY, memberSchema.parse).then((member) =>
    member ? become(member.user.id, member) : undefined,
  );
  const stopAuth = watchAuth((userId) => {
    inOrder = inOrder.finally(() => become(userId));
  });
  return () => {
    stopAuth();
    void inOrder.finally(() => current?.leave());
  };
}
