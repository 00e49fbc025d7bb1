import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  selected: boolean;
  onPress(): void;
}

/** One of several choices. */
export function Option({ label, detail, selected, onPress }: Props): ReactElement {
  return (
    <Tap role="radio" aria-checked={selected} onPress={onPress}>
      <Row gap="md">
        <Icon
          name={selected ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          color={selected ? 'primary' : 'outline'}
        />
        <Column gap="none" fill>
          <Text variant={selected ? 'strong' : 'body'}>{label}</Text>
          {detail ? (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Tap>
  );
}
