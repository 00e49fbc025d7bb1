import type { ReactElement } from 'react';
import { type SettlementAccount, settlementForm } from '@domain/account';
import { saveSettlementAccount, settlementSource, shareSettlementAccount } from '@/api/earnings';
import { Submit } from '@/components/form/Submit';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Icon';
import { Placeholder } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { useStoredEditor } from '@/hooks/useStoredEditor';
import { t } from '@/i18n';
import { accountText } from '@/i18n/format';

function AccountForm({ account }: { account: SettlementAccount | null }): ReactElement {
  const { user } = useMember();
  const initial = {
    bankName: account?.bankName ?? '',
    accountNumber: '',
    holderName: account?.holderName ?? user.displayName,
  };
  const form = useStoredEditor(settlementForm, initial, (fields) => saveSettlementAccount(fields), 'close');
  return (
    <Body footer={<Submit form={form} />}>
      {account && (
        <Banner tone="primary" icon="card" text={accountText(account)} detail={t('settlement.replace')} />
      )}
      {account && (
        <Card>
          <SwitchRow
            icon="eye-outline"
            label={t('settlement.share')}
            detail={t('settlement.shareDetail')}
            value={account.shared}
            save={(shared) => shareSettlementAccount({ shared })}
          />
        </Card>
      )}
      <TextField control={form.control} name="bankName" label={t('settlement.bank')} />
      <TextField
        control={form.control}
        name="accountNumber"
        label={t('settlement.number')}
        inputMode="numeric"
        autoComplete="off"
      />
      <TextField control={form.control} name="holderName" label={t('settlement.holder')} />
      <IconLine icon="lock-closed-outline" text={t('settlement.privacy')} />
    </Body>
  );
}

export function SettlementScreen(): ReactElement {
  const { data: account, error } = useLive(settlementSource(useMember().user.id));
  return (
    <Screen title={t('settlement.title')}>
      {account === undefined ? (
        <Body>
          <Placeholder error={error} />
        </Body>
      ) : (
        <AccountForm account={account} />
      )}
    </Screen>
  );
}
