import type { ReactElement } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { runSource } from '@/api/cleanings';
import { CleaningSummary } from '@/components/cleanings/CleaningCard';
import { WithCleaning } from '@/components/cleanings/WithCleaning';
import { ReportView } from '@/components/run/ReportView';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Placeholder } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';

function ReportOf({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const { data: run, error } = useLive(runSource(cleaning));
  const { closedByHost, managerName, finishedAt } = cleaning;
  const credit = managerName ? t('report.credited', { name: managerName }) : t('cleaning.nobodyCredited');
  return (
    <Screen title={t('report.title')}>
      <Body>
        <Card>
          <CleaningSummary cleaning={cleaning} />
        </Card>
        {closedByHost && (
          <Banner
            tone="neutral"
            icon="checkmark-circle"
            text={t('report.markedDone', { when: momentText(finishedAt ?? 0) })}
            detail={credit}
          />
        )}
        {run === undefined ? <Placeholder error={error} /> : run && <ReportView run={run} />}
      </Body>
    </Screen>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  return (
    <WithCleaning cleaningId={route.params.cleaningId} title={t('report.title')}>
      {(cleaning) => <ReportOf cleaning={cleaning} />}
    </WithCleaning>
  );
}
