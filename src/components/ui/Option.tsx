import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  selected: boolean;
  /** Whether others can be chosen with it. */
  several?: boolean;
  onPress(): void;
}

/** One of several choices. */
export function Option({ label, detail, selected, several, onPress }: Props): ReactElement {
  const [on, off]: [IconName, IconName] = several
    ? ['checkbox', 'square-outline']
    : ['radio-button-on', 'radio-button-off'];
  return (
    <Tap role={several ? 'checkbox' : 'radio'} aria-checked={selected} onPress={onPress}>
      <Row gap="md">
        <Icon name={selected ? on : off} size={22} color={selected ? 'primary' : 'outline'} />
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
