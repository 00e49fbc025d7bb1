import type { ReactElement } from 'react';
import { AddCleaningScreen } from '@/screens/cleanings/AddCleaningScreen';
import { CleaningScreen } from '@/screens/cleanings/CleaningScreen';
import { EditCleaningScreen } from '@/screens/cleanings/EditCleaningScreen';
import { InterruptedRunScreen } from '@/screens/cleanings/InterruptedRunScreen';
import { OfferedRunScreen } from '@/screens/cleanings/OfferedRunScreen';
import { ReportScreen } from '@/screens/cleanings/ReportScreen';
import { RunScreen } from '@/screens/cleanings/RunScreen';
import { ConcernScreen } from '@/screens/home/ConcernScreen';
import { DayScreen } from '@/screens/home/DayScreen';
import { InboxScreen } from '@/screens/home/InboxScreen';
import { Stack } from './Stack';

export const homeScreens: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="AddCleaning" component={AddCleaningScreen} />
    <Stack.Screen name="Cleaning" component={CleaningScreen} getId={({ params }) => params.cleaningId} />
    <Stack.Screen name="InterruptedRun" component={InterruptedRunScreen} />
    <Stack.Screen name="OfferedRun" component={OfferedRunScreen} />
    <Stack.Screen name="Report" component={ReportScreen} getId={({ params }) => params.cleaningId} />
    <Stack.Screen name="Run" component={RunScreen} getId={({ params }) => params.cleaningId} />
    <Stack.Screen name="EditCleaning" component={EditCleaningScreen} />
    <Stack.Screen name="Day" component={DayScreen} />
    <Stack.Screen name="Concern" component={ConcernScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
  </Stack.Group>
);
