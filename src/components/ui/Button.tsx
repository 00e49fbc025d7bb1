import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, radius, space, useColors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const LOOKS = {
  solid: { ink: 'onPrimary', fill: 'primary' },
  soft: { ink: 'primary', fill: 'primaryTint' },
  danger: { ink: 'danger', fill: 'dangerTint' },
  glass: { ink: 'onHero', fill: 'heroGlass' },
  plain: { ink: 'primary', fill: null },
  quiet: { ink: 'muted', fill: null },
} satisfies Record<string, { ink: ColorName; fill: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

function BaseButton({
  label,
  onPress,
  look = 'solid',
  icon,
  busy,
  disabled,
  round,
}: ButtonProps & { round?: boolean }): ReactElement {
  const colors = useColors();
  const { ink, fill } = LOOKS[look];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[round ? styles.round : styles.wide, fill && { backgroundColor: colors[fill] }]}
    >
      {busy ? (
        <ActivityIndicator aria-label={label} color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={round ? 22 : 18} color={ink} />
      )}
      {!round && (
        <Text variant="strong" color={ink} center style={styles.label}>
          {label}
        </Text>
      )}
    </Tap>
  );
}

export const Button = (props: ButtonProps): ReactElement => <BaseButton {...props} />;

/** The label is for screen readers. */
export const IconButton = (props: ButtonProps & { icon: IconName }): ReactElement => (
  <BaseButton look="plain" round {...props} />
);

const styles = StyleSheet.create({
  wide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  round: { alignItems: 'center', borderRadius: radius.full },
  label: { flexShrink: 1 },
});
