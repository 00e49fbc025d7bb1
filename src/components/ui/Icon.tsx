import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, radius, type Tone, useColors } from '@/theme';
import { Row } from './layout';
import { Text } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  color = 'muted',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

export function IconDisc({
  name,
  tone = 'primary',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

/** A fact with an icon before it. */
export function IconLine({
  icon,
  text,
  color = 'muted',
}: {
  icon: IconName;
  text: string;
  color?: ColorName;
}): ReactElement {
  return (
    <Row top>
      <Icon name={icon} size={16} color={color} />
      <Text variant="small" color={color} fill>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
