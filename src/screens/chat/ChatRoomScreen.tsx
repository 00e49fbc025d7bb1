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
import { useConversation } from '@/features/chat/useConversation';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';
import { threadText } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';

function Context({ thread }: { thread: Thread }): ReactElement {
  const navigation = useNavigation();
  const { cleaningId } = thread;
  return (
    <Banner
      tone="primary"
      icon={cleaningId ? 'sparkles' : 'home'}
      text={threadText(thread)}
      detail={t(cleaningId ? 'chat.cleaningMembers' : 'chat.placeMembers')}
      onPress={cleaningId ? () => navigation.navigate('Cleaning', { cleaningId }, { pop: true }) : undefined}
    />
  );
}

export function ChatRoomScreen({ route }: ScreenProps<'ChatRoom'>): ReactElement {
  const { threadId } = route.params;
  const { user } = useMember();
  const thread = useLive(threadSource(threadId));
  const { data: lines, error, loadMore } = useConversation(threadId);
  return (
    <Screen title={thread.data?.placeName ?? t('tab.Chats')}>
      {thread.data && (
        <Inset>
          <Context thread={thread.data} />
        </Inset>
      )}
      {lines?.length ? (
        // FlashList cannot be inverted, and inversion is what holds the newest message still while older ones load.
        <FlatList
          inverted
          tabIndex={0}
          data={lines}
          renderItem={({ item }) => <Bubble line={item} mine={item.senderId === user.id} />}
          onEndReached={loadMore}
          onEndReachedThreshold={0.3}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <Body>
          {lines ? (
            <Blank icon="chatbubble-outline" title={t('chat.noMessages')} body={t('chat.noMessagesBody')} />
          ) : (
            <Placeholder error={error} />
          )}
        </Body>
      )}
      {thread.error !== 'denied' && <Composer threadId={threadId} />}
    </Screen>
  );
}
