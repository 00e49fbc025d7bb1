import type { ReactElement } from 'react';
import type { Application, Posting } from '@domain/postings';
import { IconLine } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TitleLine } from '@/components/ui/TitleLine';
import { t } from '@/i18n';
import { dayText, regionText, won } from '@/i18n/format';

const TONES = {
  open: 'primary',
  filled: 'success',
  closed: 'neutral',
  pending: 'warning',
  chosen: 'success',
  rejected: 'neutral',
} as const;

export function PostingPill({ status }: { status: Posting['status'] | Application['status'] }): ReactElement {
  return (
    <Row>
      <Pill label={t(`postings.status.${status}`)} tone={TONES[status]} />
    </Row>
  );
}

export function PostingSummary({ posting }: { posting: Posting }): ReactElement {
  return (
    <Column gap="sm">
      <TitleLine title={regionText(posting.region)} amount={won(posting.fee)} />
      <IconLine
        icon="calendar-outline"
        text={`${dayText(posting.startDate)} – ${dayText(posting.endDate)}`}
      />
      <Text>{posting.description}</Text>
    </Column>
  );
}
