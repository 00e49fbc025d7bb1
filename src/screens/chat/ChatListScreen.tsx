import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Thread } from '@domain/chat';
import { groupBy } from '@domain/lists';
import { activeThreadsSource, placeThreadsSource } from '@/api/chat';
import { Card } from '@/components/ui/Card';
import { Blank } from '@/components/ui/Blank';
import { List } from '@/components/ui/List';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { useLive, usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { recentText, threadText } from '@/i18n/format';

const previewOf = ({ lastMessage }: Thread): string =>
  lastMessage
    ? `${recentText(lastMessage.sentAt)} · ${lastMessage.text ?? t('chat.photo')}`
    : t('chat.noMessages');

/** Accommodations by their latest activity, each with its own thread first. */
function byPlace(active: Thread[], general: Thread[]): { id: string; name: string; threads: Thread[] }[] {
  const threads = new Map([...active, ...general].map((thread) => [thread.id, thread]));
  return [...groupBy([...threads.values()], (thread) => thread.accommodationId)].map(([id, group]) => {
    group.sort((a, b) => Number(a.cleaningId !== null) - Number(b.cleaningId !== null));
    return { id, name: group[0].placeName, threads: group };
  });
}

export function ChatListScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useMember();
  const active = usePaged((max) => activeThreadsSource(user.id, max));
  const general = useLive(placeThreadsSource(user.id)).data;
  const places = { ...active, data: active.data && general && byPlace(active.data, general) };
  return (
    <Screen title={t('tab.Chats')}>
      <List
        live={places}
        empty={<Blank icon="chatbubbles-outline" title={t('chat.empty')} body={t('chat.emptyBody')} />}
      >
        {({ name, threads }) => (
          <Card title={name}>
            {threads.map((thread) => (
              <MenuRow
                key={thread.id}
                icon={thread.date ? 'sparkles-outline' : 'home-outline'}
                tone={thread.date ? 'neutral' : 'primary'}
                label={threadText(thread)}
                detail={previewOf(thread)}
                onPress={() => navigation.navigate('ChatRoom', { threadId: thread.id })}
              />
            ))}
          </Card>
        )}
      </List>
    </Screen>
  );
}
