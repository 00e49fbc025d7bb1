import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type Earning, totalOf } from '@domain/earnings';
import { groupBy, toggled } from '@domain/lists';
import type { Month } from '@domain/time';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { MonthPicker } from '@/components/ui/MonthPicker';
import { Inset } from '@/components/ui/Screen';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { TitleLine } from '@/components/ui/TitleLine';
import { t } from '@/i18n';
import { dayText, placeText, won } from '@/i18n/format';
import type { Live } from '@/store/live';

function EarningCard({ earning }: { earning: Earning }): ReactElement {
  const navigation = useNavigation();
  const { id, date, fee } = earning;
  const isOutside = 'placeText' in earning;
  const open = (): void =>
    isOutside
      ? navigation.navigate('OutsideCleaning', { id, date })
      : navigation.navigate('Report', { cleaningId: id });
  return (
    <Card onPress={open}>
      <Column gap="xs">
        <TitleLine title={isOutside ? earning.placeText : placeText(earning)} amount={won(fee)} />
        <Text variant="small" color="muted">
          {dayText(date)}
        </Text>
      </Column>
    </Card>
  );
}

/** The other party to some of a month's earnings. */
export interface Party {
  id: string;
  name: string;
  /** Stands under the subtotal. */
  extra?: ReactNode;
}

interface Props {
  month: Month;
  onMonth(month: Month): void;
  earnings: Live<Earning[]>;
  partyOf(earning: Earning): Party;
  /** Whether the cleanings behind a subtotal wait for a tap. */
  folded?: boolean;
  empty: ReactElement;
  /** Stands under the total. */
  children?: ReactNode;
}

/** A month's total, then a subtotal for each party with the cleanings behind it. */
export function MonthTotals({
  month,
  onMonth,
  earnings,
  partyOf,
  folded = false,
  empty,
  children,
}: Props): ReactElement {
  const [turnedIds, setTurnedIds] = useState<string[]>([]);
  const isOpenFor = (id: string): boolean => turnedIds.includes(id) === folded;
  const rows =
    earnings.data &&
    [...groupBy(earnings.data, (earning) => partyOf(earning).id)].flatMap(([id, group]) => [
      { ...partyOf(group[0]), group },
      ...(isOpenFor(id) ? group : []),
    ]);

  const header = (
    <Inset>
      <Card>
        <MonthPicker month={month} onChange={onMonth} />
        <Column role="group" aria-label={t('earnings.total')} gap="none">
          <Text variant="small" color="muted" center>
            {t('earnings.total')}
          </Text>
          <Text variant="display" color="primary" center>
            {earnings.data ? won(totalOf(earnings.data)) : '…'}
          </Text>
        </Column>
        {children}
      </Card>
    </Inset>
  );

  return (
    <List live={{ data: rows, error: earnings.error }} header={header} empty={empty}>
      {(row) =>
        'group' in row ? (
          <Column key={row.id} role="group" aria-label={row.name} gap="xs">
            <Tap aria-expanded={isOpenFor(row.id)} onPress={() => setTurnedIds(toggled(turnedIds, row.id))}>
              <Row>
                <Column gap="none" fill>
                  <Text variant="heading">{row.name}</Text>
                  <Text variant="small" color="muted">
                    {t('home.cleanings', { count: row.group.length })}
                  </Text>
                </Column>
                <Text variant="heading" color="primary">
                  {won(totalOf(row.group))}
                </Text>
                <Icon name={isOpenFor(row.id) ? 'chevron-up' : 'chevron-down'} size={16} />
              </Row>
            </Tap>
            {row.extra}
          </Column>
        ) : (
          <EarningCard earning={row} />
        )
      }
    </List>
  );
}
