import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, useColors } from '@/theme';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.full },
});
