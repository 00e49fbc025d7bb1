import type { ReactElement } from 'react';
import { Row } from './layout';
import { Text } from './Text';

/** A card's first line: a bold title with a sum at the right. */
export function TitleLine({ title, amount }: { title: string; amount: string }): ReactElement {
  return (
    <Row top gap="md">
      <Text variant="strong" fill>
        {title}
      </Text>
      <Text variant="strong" color="primary">
        {amount}
      </Text>
    </Row>
  );
}
