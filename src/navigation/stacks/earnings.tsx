import type { ReactElement } from 'react';
import { OutsideCleaningScreen } from '@/screens/earnings/OutsideCleaningScreen';
import { PaymentsScreen } from '@/screens/earnings/PaymentsScreen';
import { SettlementScreen } from '@/screens/earnings/SettlementScreen';
import { Stack } from './Stack';

export const earningsScreens: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="OutsideCleaning" component={OutsideCleaningScreen} />
    <Stack.Screen name="Settlement" component={SettlementScreen} />
    <Stack.Screen name="Payments" component={PaymentsScreen} />
  </Stack.Group>
);
