import type { ReactElement } from 'react';
import { ApplyScreen } from '@/screens/jobs/ApplyScreen';
import { NewPostingScreen } from '@/screens/jobs/NewPostingScreen';
import { PostingScreen } from '@/screens/jobs/PostingScreen';
import { Stack } from './Stack';

export const jobsScreens: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Apply" component={ApplyScreen} />
    <Stack.Screen name="NewPosting" component={NewPostingScreen} />
    <Stack.Screen name="Posting" component={PostingScreen} />
  </Stack.Group>
);
