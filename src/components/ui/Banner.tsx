import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, useColors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  text: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?(): void;
}

export function Banner({
  text,
  detail,
  tone = 'danger',
  icon = 'alert-circle',
  onPress,
}: Props): ReactElement {
  const style = [styles.banner, { backgroundColor: useColors()[`${tone}Tint`] }];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Column gap="none" fill>
        <Text variant="label" color={tone}>
          {text}
        </Text>
        {detail ? (
          <Text variant="small" color={tone}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {onPress && <Icon name="chevron-forward" size={16} color={tone} />}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={style}>
      {content}
    </Tap>
  ) : (
    <View role="alert" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
  },
});
