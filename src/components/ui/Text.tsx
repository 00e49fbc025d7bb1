import type { ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, type, useColors } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: ColorName;
  center?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  fill?: boolean;
}

// A browser would break a line in the middle of a Korean word.
const WHOLE_WORDS = Platform.select<object>({ web: { wordBreak: 'keep-all' } });

export function Text({
  variant = 'body',
  color = 'text',
  center,
  fill,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[
        WHOLE_WORDS,
        type[variant],
        { color: colors[color] },
        center && { textAlign: 'center' },
        fill && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
