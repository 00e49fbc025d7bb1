import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isUnread } from '@domain/chat';
import { readMarkSource, threadSource } from '@/api/chat';
import { Button } from '@/components/ui/Button';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';

export function ChatButton({ threadId }: { threadId: string }): ReactElement {
  const navigation = useNavigation();
  const { user } = useMember();
  const thread = useLive(threadSource(threadId)).data;
  const mark = useLive(thread?.lastMessage ? readMarkSource(threadId, user.id) : null).data;
  const unread = thread && mark !== undefined && isUnread(thread, user.id, mark);
  return (
    <Button
      look={unread ? 'solid' : 'soft'}
      icon="chatbubbles-outline"
      label={t(unread ? 'chat.newMessage' : 'tab.Chats')}
      onPress={() => navigation.navigate('ChatRoom', { threadId }, { pop: true })}
    />
  );
}
