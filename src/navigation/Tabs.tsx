import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';
import { keepPushRegistered } from '@/features/push/registration';
import { usePushTaps } from '@/features/push/useOpenNotice';
import { useMember } from '@/hooks/useMember';
import { ChatListScreen } from '@/screens/chat/ChatListScreen';
import { EarningsScreen } from '@/screens/earnings/EarningsScreen';
import { HostHomeScreen } from '@/screens/home/HostHomeScreen';
import { ManagerHomeScreen } from '@/screens/home/ManagerHomeScreen';
import { BoardScreen } from '@/screens/postings/BoardScreen';
import { PostingsScreen } from '@/screens/postings/PostingsScreen';
import { PlacesScreen } from '@/screens/places/PlacesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { guardScreen } from './guardScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** The tabs of the role being shown. They stay mounted while a member is signed in, so push is wired up here. */
export function Tabs(): ReactElement {
  const { user, role } = useMember();
  const isHost = role === 'host';

  usePushTaps();
  useEffect(() => keepPushRegistered(user.id), [user.id]);

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={isHost ? HostHomeScreen : ManagerHomeScreen} />
      {isHost ? (
        <Tab.Screen name="Places" component={PlacesScreen} />
      ) : (
        <Tab.Screen name="Earnings" component={EarningsScreen} />
      )}
      <Tab.Screen name="Chats" component={ChatListScreen} />
      <Tab.Screen name="Postings" component={isHost ? PostingsScreen : BoardScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
