import type { ReactElement } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { runSource } from '@/api/cleanings';
import { CleaningSummary } from '@/components/cleanings/CleaningCard';
import { WithCleaning } from '@/components/cleanings/WithCleaning';
import { ReportView } from '@/components/run/ReportView';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

function ReportOf({ cleaning }: { cleaning: Cleaning }): ReactElement {
  return (
    <Screen title={t('report.title')}>
      <Loaded live={useLive(runSource(cleaning))}>
        {(run) => (
          <Body>
            <Card>
              <CleaningSummary cleaning={cleaning} />
            </Card>
            <ReportView run={run} />
          </Body>
        )}
      </Loaded>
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
