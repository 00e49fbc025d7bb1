import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  children: ReactNode;
  title?: string;
  /** Names a card without a title for screen readers. */
  label?: string;
  invalid?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, label = title, invalid, onPress, style }: Props): ReactElement {
  const styles = useStyles();
  const look = [styles.card, invalid && styles.invalid, style];
  if (onPress)
    return (
      <Tap onPress={onPress} style={look}>
        {children}
      </Tap>
    );
  return (
    <View role={label ? 'group' : undefined} aria-label={label} style={look}>
      {title ? (
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.md + space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 10px ${colors.shadow}`,
  },
  invalid: { borderColor: colors.danger },
}));
