import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Column } from '@/components/ui/layout';
import { t } from '@/i18n';
import { useColors } from '@/theme';

export function OpeningScreen(): ReactElement {
  return (
    <Column gap="lg" fill style={styles.page}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={useColors().primary} />
      <ConnectionBanner inset />
    </Column>
  );
}

const styles = StyleSheet.create({ page: { justifyContent: 'center' } });
