import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { space, type Tone, useColors } from '@/theme';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  /** What it is about, then the details. */
  lines: [string, ...string[]];
  onPress?(): void;
  /** What can be done about it. */
  children: ReactNode;
}

/** Something that needs its reader. The stripe and the coloured title set it apart from routine. */
export function AttentionCard({
  tone,
  icon,
  title,
  lines: [about, ...details],
  onPress,
  children,
}: Props): ReactElement {
  const stripe = { borderLeftWidth: space.xs, borderLeftColor: useColors()[tone] };
  const words = (
    <Row top gap="md">
      <IconDisc name={icon} tone={tone} />
      <Column gap="none" fill>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        <Text variant="strong">{about}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="small" color="muted">
            {detail}
          </Text>
        ))}
      </Column>
    </Row>
  );
  return (
    <Card label={`${title}: ${about}`} style={stripe}>
      {onPress ? <Tap onPress={onPress}>{words}</Tap> : words}
      {children}
    </Card>
  );
}
