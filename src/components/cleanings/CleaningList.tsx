import { type ReactElement, useEffect, useState } from 'react';
import { byUrgency, type Cleaning } from '@domain/cleaning';
import type { Day } from '@domain/time';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { Inset } from '@/components/ui/Screen';
import type { Paged } from '@/hooks/useLive';
import { t } from '@/i18n';
import { nearDayText } from '@/i18n/format';
import { CleaningCard } from './CleaningCard';

interface Props {
  live: Paged<Cleaning>;
  header?: ReactElement;
  empty: ReactElement;
  latestFirst?: boolean;
  /** Heads each day with its count. */
  byDay?: boolean;
}

const ENOUGH_TO_SCROLL = 8;

/** Cleanings in order, with the cancelled ones folded away. */
export function CleaningList({ live, header, empty, latestFirst, byDay }: Props): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const all = live.data && (latestFirst ? live.data : [...live.data].sort(byUrgency));
  const standing = all?.filter(({ status }) => status !== 'cancelled') ?? [];
  const count = (all?.length ?? 0) - standing.length;
  const fillUp = standing.length < ENOUGH_TO_SCROLL ? live.loadMore : undefined;
  useEffect(() => fillUp?.(), [fillUp]);

  const fold = count > 0 && (
    <Inset>
      <Button
        look="quiet"
        icon={unfolded ? 'chevron-up' : 'chevron-down'}
        label={t(unfolded ? 'home.hideCancelled' : 'home.showCancelled', { count })}
        onPress={() => setUnfolded(!unfolded)}
      />
    </Inset>
  );
  const dayHeading = (day: Day): string =>
    `${nearDayText(day)} · ${t('home.cleanings', { count: standing.filter(({ date }) => date === day).length })}`;

  return (
    <List
      live={{ ...live, data: all && (unfolded ? all : standing) }}
      header={
        <>
          {header}
          {fold}
        </>
      }
      empty={empty}
    >
      {(cleaning, previous) => (
        <Column gap="sm">
          {byDay && cleaning.date !== previous?.date && <Heading minor text={dayHeading(cleaning.date)} />}
          <CleaningCard cleaning={cleaning} />
        </Column>
      )}
    </List>
  );
}
