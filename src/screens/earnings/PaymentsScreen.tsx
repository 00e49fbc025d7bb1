import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { type Earning, earningsOf } from '@domain/earnings';
import { monthOf } from '@domain/time';
import { doneInMonthSource } from '@/api/cleanings';
import { showSettlementAccount } from '@/api/earnings';
import { MonthTotals, type Party } from '@/components/earnings/MonthTotals';
import { Blank } from '@/components/ui/Blank';
import { CopyButton } from '@/components/ui/CopyButton';
import { IconLine } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { problemText } from '@/i18n/problems';

function Account({ managerId }: { managerId: string }): ReactElement {
  const { data: account, error } = useQuery({
    queryKey: ['account', managerId],
    queryFn: () => showSettlementAccount({ managerId }),
    gcTime: 0,
  });
  if (!account)
    return (
      <IconLine
        icon="card-outline"
        text={error ? problemText(error) : t(account === null ? 'payments.noAccount' : 'common.loading')}
      />
    );
  return (
    <Row>
      <Text selectable variant="small" fill>
        {account.bankName} {account.accountNumber} · {account.holderName}
      </Text>
      <CopyButton label={t('payments.copy')} text={`${account.bankName} ${account.accountNumber}`} />
    </Row>
  );
}

function managerOf(earning: Earning): Party {
  const name = 'managerName' in earning ? earning.managerName : null;
  return {
    id: `${earning.managerId}_`,
    name: name ?? t('common.deletedUser'),
    extra: earning.managerId ? <Account managerId={earning.managerId} /> : null,
  };
}

export function PaymentsScreen(): ReactElement {
  const { user } = useMember();
  const [month, setMonth] = useState(monthOf(useToday()));
  const { data, error } = useLive(doneInMonthSource(user.id, month));
  const credited = data?.filter(({ closedByHost, managerId }) => managerId || !closedByHost);
  return (
    <Screen title={t('payments.title')}>
      <MonthTotals
        folded
        month={month}
        onMonth={setMonth}
        earnings={{ data: credited && earningsOf(credited, []), error }}
        partyOf={managerOf}
        empty={<Blank icon="wallet-outline" title={t('payments.empty')} body={t('payments.emptyBody')} />}
      />
    </Screen>
  );
}
