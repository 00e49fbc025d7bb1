import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@/theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
  disabled?: boolean;
  onPress?(): void;
  /** Takes the chevron's place. */
  children?: ReactNode;
}

export function MenuRow({ icon, label, detail, tone, disabled, onPress, children }: Props): ReactElement {
  const row = (
    <Row gap="md">
      <IconDisc name={icon} tone={tone} />
      <Column gap="none" fill>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {children ?? <Icon name="chevron-forward" size={16} />}
    </Row>
  );
  return onPress ? (
    <Tap disabled={disabled} onPress={() => onPress()}>
      {row}
    </Tap>
  ) : (
    row
  );
}
