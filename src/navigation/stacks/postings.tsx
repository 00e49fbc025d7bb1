import type { ReactElement } from 'react';
import { ApplyScreen } from '@/screens/postings/ApplyScreen';
import { NewPostingScreen } from '@/screens/postings/NewPostingScreen';
import { PostingScreen } from '@/screens/postings/PostingScreen';
import { Stack } from './Stack';

export const postingsScreens: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Apply" component={ApplyScreen} />
    <Stack.Screen name="NewPosting" component={NewPostingScreen} />
    <Stack.Screen name="Posting" component={PostingScreen} />
  </Stack.Group>
);
