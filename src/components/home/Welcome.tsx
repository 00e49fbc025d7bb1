import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Column } from '@/components/ui/layout';
import { Inset } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { space } from '@/theme';
import mark from '../../../assets/mark.png';
import { Hero, HeroPage } from './Hero';

/** The frame of the screens before Home. */
export function Welcome({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <HeroPage>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.page}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + space.md }}
        >
          <Hero>
            <Column gap="xs">
              <Image source={mark} accessibilityLabel="" style={styles.mark} />
              <Text variant="display" color="onHero">
                {t('common.appName')}
              </Text>
              <Text color="onHeroMuted">{t('auth.promise')}</Text>
            </Column>
          </Hero>
          <Inset>
            <ConnectionBanner />
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </Inset>
        </ScrollView>
      </KeyboardAvoidingView>
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  mark: { width: 56, height: 56 },
});
