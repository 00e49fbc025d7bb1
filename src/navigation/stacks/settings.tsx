import type { ReactElement } from 'react';
import { AddRoleScreen } from '@/screens/settings/AddRoleScreen';
import { HostsScreen } from '@/screens/settings/HostsScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { Stack } from './Stack';

export const settingsScreens: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="AddRole" component={AddRoleScreen} />
    <Stack.Screen name="Hosts" component={HostsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
  </Stack.Group>
);
