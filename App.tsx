import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '@/components/ui/CrashGuard';
import { Question } from '@/components/ui/Question';
import { Toast } from '@/components/ui/Toast';
import { watchConnection } from '@/features/offline/connection';
import { keepLeaving } from '@/features/push/leaving';
import { watchSession } from '@/features/session/watchSession';
import { usePhoneLanguage } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { queryClient } from '@/store/queryClient';
import { COLUMN, themedStyles } from '@/theme';

/** An entry point calls `provideServices` before it renders this. */
export function App(): ReactElement {
  const styles = useStyles();
  const language = usePhoneLanguage();
  useEffect(() => watchSession(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => keepLeaving(), []);

  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <View key={language} style={styles.column}>
            <CrashGuard>
              <RootNavigator />
            </CrashGuard>
            <Toast />
            <Question />
          </View>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.border },
  column: { ...COLUMN, flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
