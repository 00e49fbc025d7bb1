import type { ReactElement } from 'react';
import { Text } from './Text';

/** Names a part of a screen. A `minor` one heads a day in a list. */
export function Heading({ text, minor }: { text: string; minor?: boolean }): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant={minor ? 'label' : 'heading'}
      color={minor ? 'muted' : 'text'}
    >
      {text}
    </Text>
  );
}
