import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { latestFor, type Thread } from '@domain/chat';
import { groupBy, uniqueById } from '@domain/lists';
import { placeThreadsSource } from '@/api/chat';
import { Banner } from '@/components/ui/Banner';
import { Blank } from '@/components/ui/Blank';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { MenuRow } from '@/components/ui/MenuRow';
import { Inset, Screen } from '@/components/ui/Screen';
import { UnreadDot } from '@/components/ui/UnreadDot';
import { useActiveThreads } from '@/features/chat/useThreads';
import { useQueue } from '@/features/queue';
import { itemsOf } from '@/features/queue/state';
import { usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { recentText, threadText } from '@/i18n/format';

function previewText(thread: Thread, userId: string): string {
  const latest = latestFor(thread, userId);
  if (!latest) return t('chat.noMessages');
  const sender = latest.senderId === userId ? t('common.you') : latest.senderName;
  return `${recentText(latest.sentAt)} · ${sender}: ${latest.text === null ? t('chat.photo') : latest.text || t('chat.message')}`;
}

/** Leads to each room in which a message was refused, which the user may no longer be in. */
function RefusedMessages(): ReactElement {
  const navigation = useNavigation();
  const refused = useQueue(({ items }) => itemsOf(items, 'message')).filter(({ refusal }) => refusal);
  return (
    <Inset>
      {[...groupBy(refused, ({ threadId }) => threadId)].map(([threadId, [{ draft }]]) => (
        <Banner
          key={threadId}
          text={t('chat.refused')}
          detail={draft.text?.slice(0, 80) ?? t('chat.photo')}
          onPress={() => navigation.navigate('ChatRoom', { threadId })}
        />
      ))}
    </Inset>
  );
}

export function ChatListScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useMember();
  const active = useActiveThreads();
  const general = usePaged((max) => placeThreadsSource(user.id, max));

  // Places come by their latest message, and a thread with nothing to read comes last in its place.
  const written = active.data?.filter((thread) => latestFor(thread, user.id));
  const threads =
    written && (general.data || written.length > 0)
      ? uniqueById([...written, ...(general.data ?? [])])
      : undefined;
  const places =
    threads &&
    [...groupBy(threads, ({ accommodationId }) => accommodationId)].map(([id, group]) => ({ id, group }));
  const loadMore = (): void => [active, general].forEach((list) => list.loadMore?.());

  return (
    <Screen title={t('tab.Chats')}>
      <List
        live={{ data: places, error: active.error, loadMore }}
        header={<RefusedMessages />}
        empty={<Blank icon="chatbubbles-outline" title={t('chat.empty')} body={t('chat.emptyBody')} />}
      >
        {({ group }) => (
          <Card title={group[0].placeName}>
            {group.map((thread) => (
              <MenuRow
                key={thread.id}
                icon={
                  thread.cancelled
                    ? 'close-circle-outline'
                    : thread.date
                      ? 'sparkles-outline'
                      : 'home-outline'
                }
                tone={thread.date ? 'neutral' : 'primary'}
                label={threadText(thread)}
                detail={previewText(thread, user.id)}
                onPress={() => navigation.navigate('ChatRoom', { threadId: thread.id })}
              >
                {active.unreadIds.includes(thread.id) ? <UnreadDot /> : undefined}
              </MenuRow>
            ))}
          </Card>
        )}
      </List>
    </Screen>
  );
}
