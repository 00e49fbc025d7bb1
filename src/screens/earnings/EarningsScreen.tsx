import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type Earning, earningsOf } from '@domain/earnings';
import { type Month, monthOf } from '@domain/time';
import { managerMonthSource } from '@/api/cleanings';
import { outsideMonthSource, settlementSource } from '@/api/earnings';
import { MonthTotals, type Party } from '@/components/earnings/MonthTotals';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { accountText } from '@/i18n/format';

const hostOf = (earning: Earning): Party =>
  'placeText' in earning
    ? { id: 'outside_', name: t('earnings.outsideAll') }
    : { id: `${earning.hostId}_`, name: earning.hostName ?? t('common.deletedUser') };

export function EarningsScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useMember();
  const today = useToday();
  const [picked, setPicked] = useState<Month | null>(null);
  const month = picked ?? monthOf(today);
  const cleanings = useLive(managerMonthSource(user.id, month));
  const outside = useLive(outsideMonthSource(user.id, month));
  const account = useLive(settlementSource(user.id)).data;
  const earnings = {
    data: cleanings.data && outside.data && earningsOf(cleanings.data, outside.data),
    error: cleanings.error ?? outside.error,
  };

  return (
    <Screen title={t('tab.Earnings')}>
      <MonthTotals
        month={month}
        onMonth={setPicked}
        earnings={earnings}
        partyOf={hostOf}
        empty={<Blank icon="wallet-outline" title={t('earnings.empty')} body={t('earnings.emptyBody')} />}
      >
        <Button
          look="soft"
          icon="add"
          label={t('earnings.addOutside')}
          onPress={() =>
            navigation.navigate('OutsideCleaning', { date: month === monthOf(today) ? today : `${month}-01` })
          }
        />
        <MenuRow
          icon="card-outline"
          label={t('settlement.title')}
          detail={account ? accountText(account) : account === null ? t('places.notSet') : '…'}
          onPress={() => navigation.navigate('Settlement')}
        />
      </MonthTotals>
    </Screen>
  );
}
