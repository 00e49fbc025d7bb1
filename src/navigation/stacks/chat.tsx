import type { ReactElement } from 'react';
import { ChatRoomScreen } from '@/screens/chat/ChatRoomScreen';
import { Stack } from './Stack';

export const chatScreens: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="ChatRoom" component={ChatRoomScreen} getId={({ params }) => params.threadId} />
  </Stack.Group>
);
