import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '@domain/time';
import { usePrompts } from '@/store/prompts';
import { radius, space, themedStyles } from '@/theme';
import { Banner } from './Banner';

export function Toast(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = usePrompts((prompts) => prompts.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => usePrompts.setState({ toast: null }),
      (toast.tone === 'danger' ? 6 : 2.5) * SECOND,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.toast, { top: top + space.sm }]}>
      <Banner {...toast} icon={toast.tone === 'danger' ? 'alert-circle' : 'checkmark-circle'} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    borderRadius: radius.md,
    boxShadow: `0 6px 18px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
