import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { Thread } from '@domain/chat';
import { threadSource } from '@/api/chat';
import { Bubble } from '@/components/chat/Bubble';
import { Composer } from '@/components/chat/Composer';
import { Banner } from '@/components/ui/Banner';
import { Blank } from '@/components/ui/Blank';
import { Placeholder } from '@/components/ui/Loaded';
import { Body, Inset, Screen } from '@/components/ui/Screen';
import { type Line, useConversation, useUnsentLines } from '@/features/chat/useConversation';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { threadText } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';
import type { Live } from '@/store/live';

function Context({ thread }: { thread: Thread }): ReactElement {
  const navigation = useNavigation();
  const { cleaningId } = thread;
  return (
    <Banner
      tone={thread.cancelled ? 'neutral' : 'primary'}
      icon={thread.cancelled ? 'close-circle' : cleaningId ? 'sparkles' : 'home'}
      text={threadText(thread)}
      detail={t(
        thread.memberIds.length === 1
          ? 'chat.alone'
          : cleaningId
            ? 'chat.cleaningMembers'
            : 'chat.placeMembers',
      )}
      onPress={cleaningId ? () => navigation.navigate('Cleaning', { cleaningId }, { pop: true }) : undefined}
    />
  );
}

function Lines({ lines, loadMore }: { lines: Line[]; loadMore?(): void }): ReactElement {
  const { user } = useMember();
  // FlashList cannot be inverted, and inversion is what holds the newest message still while older ones load.
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={lines}
      renderItem={({ item }) => <Bubble line={item} mine={item.senderId === user.id} />}
      onEndReached={loadMore}
      onEndReachedThreshold={0.3}
      keyboardShouldPersistTaps="handled"
    />
  );
}

function Conversation({ thread }: { thread: Thread }): ReactElement {
  const { data: lines, error, loadMore } = useConversation(thread);
  if (lines?.length) return <Lines lines={lines} loadMore={loadMore} />;
  return (
    <Body>
      {lines ? (
        <Blank icon="chatbubble-outline" title={t('chat.noMessages')} body={t('chat.noMessagesBody')} />
      ) : (
        <Placeholder error={error} />
      )}
    </Body>
  );
}

/** A room that cannot be read still shows what the user has not been able to send to it. */
function OutOfReach({ threadId, error }: { threadId: string } & Pick<Live<Thread>, 'error'>): ReactElement {
  const unsent = useUnsentLines(threadId).reverse();
  return unsent.length > 0 ? (
    <Lines lines={unsent} />
  ) : (
    <Body>
      <Placeholder error={error} />
    </Body>
  );
}

export function ChatRoomScreen({ route }: ScreenProps<'ChatRoom'>): ReactElement {
  const { threadId } = route.params;
  const { data: thread, error } = useLive(threadSource(threadId));
  return (
    <Screen title={thread?.placeName ?? t('tab.Chats')}>
      {thread && (
        <Inset>
          <Context thread={thread} />
        </Inset>
      )}
      {thread ? <Conversation thread={thread} /> : <OutOfReach threadId={threadId} error={error} />}
      {error !== 'denied' && <Composer threadId={threadId} />}
    </Screen>
  );
}
