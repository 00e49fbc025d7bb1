import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { RunFollowers } from '@/components/run/RunFollowers';
import { useMustUpdate } from '@/features/appUpdate/useMustUpdate';
import { MemberContext } from '@/hooks/useMember';
import { t } from '@/i18n';
import { ChooseRoleScreen } from '@/screens/auth/ChooseRoleScreen';
import { OpeningScreen } from '@/screens/auth/OpeningScreen';
import { UpdateScreen } from '@/screens/auth/UpdateScreen';
import { useSession } from '@/store/session';
import { useColors } from '@/theme';
import { guardScreen } from './guardScreen';
import { links } from './links';
import { authScreens } from './stacks/auth';
import { chatScreens } from './stacks/chat';
import { earningsScreens } from './stacks/earnings';
import { homeScreens } from './stacks/home';
import { placesScreens } from './stacks/places';
import { postingsScreens } from './stacks/postings';
import { settingsScreens } from './stacks/settings';
import { Stack } from './stacks/Stack';
import { Tabs } from './Tabs';

export function RootNavigator(): ReactElement {
  const session = useSession();
  const { stage, member } = useMustUpdate() ? { stage: 'outdated', member: null } : session;
  const { background, primary } = useColors();
  if (stage === 'loading') return <OpeningScreen />;
  return (
    <MemberContext value={member}>
      <StatusBar style="auto" />
      <RunFollowers />
      <NavigationContainer
        key={stage}
        linking={member ? links : undefined}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, primary } }}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        <Stack.Navigator screenLayout={guardScreen} screenOptions={{ headerShown: false }}>
          {stage === 'outdated' && <Stack.Screen name="Update" component={UpdateScreen} />}
          {stage === 'signedOut' && authScreens}
          {stage === 'choosingRole' && <Stack.Screen name="ChooseRole" component={ChooseRoleScreen} />}
          {member && (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              {homeScreens}
              {placesScreens}
              {earningsScreens}
              {chatScreens}
              {postingsScreens}
              {settingsScreens}
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </MemberContext>
  );
}
