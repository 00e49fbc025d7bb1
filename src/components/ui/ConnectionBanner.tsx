import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { useOnline } from '@/store/connection';
import { useLiveStore } from '@/store/live';
import { space } from '@/theme';
import { Banner } from './Banner';

export function ConnectionBanner({ inset }: { inset?: boolean }): ReactElement | null {
  const online = useOnline();
  const broken = useLiveStore((all) => Object.values(all).some((live) => live?.error === 'broken'));
  if (online && !broken) return null;
  return (
    <View style={inset && styles.inset}>
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        text={t(online ? 'offline.reconnecting' : 'offline.banner')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { marginHorizontal: space.lg, marginBottom: space.sm } });
