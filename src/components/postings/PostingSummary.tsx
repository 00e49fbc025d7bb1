import type { ReactElement } from 'react';
import { isOpenPosting, type Posting } from '@domain/postings';
import { IconLine } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TitleLine } from '@/components/ui/TitleLine';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { dayText, regionText, won } from '@/i18n/format';

const TONES = {
  open: 'primary',
  filled: 'success',
  closed: 'neutral',
  ended: 'neutral',
  pending: 'warning',
  chosen: 'success',
  rejected: 'neutral',
} as const;

export function PostingPill({ status }: { status: keyof typeof TONES }): ReactElement {
  return (
    <Row>
      <Pill label={t(`postings.status.${status}`)} tone={TONES[status]} />
    </Row>
  );
}

export const useStanding = (posting: Posting | null | undefined): keyof typeof TONES | undefined => {
  const today = useToday();
  return posting?.status === 'open' && !isOpenPosting(posting, today) ? 'ended' : posting?.status;
};

/** A posting's state as its host sees it. */
export function PostingState({ posting }: { posting: Posting }): ReactElement {
  return (
    <Row>
      <PostingPill status={useStanding(posting) ?? posting.status} />
      <Text variant="label" color="muted">
        {t('postings.applicantCount', { count: posting.applicantCount })}
      </Text>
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
