import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...rest }: Props): ReactElement {
  return <View style={[gap !== 'none' && { gap: space[gap] }, fill && styles.fill, style]} {...rest} />;
}

export function Row({
  top,
  wrap,
  gap = 'sm',
  style,
  ...rest
}: Props & { top?: boolean; wrap?: boolean }): ReactElement {
  return <Column gap={gap} style={[styles.row, top && styles.top, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
});
