import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { earningsOf, type OutsideCleaning, totalOf } from '@domain/earnings';
import { type Month, monthOf } from '@domain/time';
import { managerMonthSource } from '@/api/cleanings';
import { outsideMonthSource, settlementSource } from '@/api/earnings';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { MenuRow } from '@/components/ui/MenuRow';
import { MonthPicker } from '@/components/ui/MonthPicker';
import { Inset, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TitleLine } from '@/components/ui/TitleLine';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { accountText, dayText, placeText, won } from '@/i18n/format';

function EarningCard({ earning }: { earning: Cleaning | OutsideCleaning }): ReactElement {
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
          {isOutside ? `${dayText(date)} · ${t('earnings.outside')}` : dayText(date)}
        </Text>
      </Column>
    </Card>
  );
}

export function EarningsScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useMember();
  const today = useToday();
  const [picked, setPicked] = useState<Month | null>(null);
  const month = picked ?? monthOf(today);
  const cleanings = useLive(managerMonthSource(user.id, month));
  const outside = useLive(outsideMonthSource(user.id, month));
  const account = useLive(settlementSource(user.id)).data;

  const rows = cleanings.data && outside.data && earningsOf(cleanings.data, outside.data);
  const total = rows && totalOf(rows);

  const header = (
    <Inset>
      <Card>
        <MonthPicker month={month} onChange={setPicked} />
        <Column role="group" aria-label={t('earnings.total')} gap="none">
          <Text variant="small" color="muted" center>
            {t('earnings.total')}
          </Text>
          <Text variant="display" color="primary" center>
            {total === undefined ? '…' : won(total)}
          </Text>
        </Column>
        <Button
          look="soft"
          icon="add"
          label={t('earnings.addOutside')}
          onPress={() =>
            navigation.navigate('OutsideCleaning', { date: month === monthOf(today) ? today : `${month}-01` })
          }
        />
      </Card>
      <Card>
        <MenuRow
          icon="card-outline"
          label={t('settlement.title')}
          detail={account ? accountText(account) : account === null ? t('places.notSet') : '…'}
          onPress={() => navigation.navigate('Settlement')}
        />
      </Card>
    </Inset>
  );
  return (
    <Screen title={t('tab.Earnings')}>
      <List
        live={{ data: rows, error: cleanings.error ?? outside.error }}
        header={header}
        empty={<Blank icon="wallet-outline" title={t('earnings.empty')} body={t('earnings.emptyBody')} />}
      >
        {(earning) => <EarningCard earning={earning} />}
      </List>
    </Screen>
  );
}
