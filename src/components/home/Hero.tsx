import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { radius, space, themedStyles, useColors } from '@/theme';

/** A page that opens with a `Hero`. Its status bar stays green while the page scrolls under it. */
export function HeroPage({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top']} style={styles.top}>
      {useIsFocused() && <StatusBar style="light" />}
      <View style={styles.page}>{children}</View>
    </SafeAreaView>
  );
}

export function Hero({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.hero, colors.heroDeep]} style={useStyles().hero}>
      {children}
    </LinearGradient>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { flex: 1, backgroundColor: colors.hero },
  page: { flex: 1, backgroundColor: colors.background },
  hero: {
    gap: space.lg,
    padding: space.lg,
    marginBottom: space.lg,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
}));
