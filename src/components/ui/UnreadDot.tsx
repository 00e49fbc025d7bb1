import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { t } from '@/i18n';
import { radius, themedStyles } from '@/theme';

export function UnreadDot({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <View role="img" aria-label={t('inbox.unread')} style={[useStyles().dot, style]} />;
}

const useStyles = themedStyles((colors) => ({
  dot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.danger },
}));
