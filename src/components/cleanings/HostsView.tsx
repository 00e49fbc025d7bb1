import type { ReactElement } from 'react';
import { type Cleaning, isInHostsHands } from '@domain/cleaning';
import { QuestionCards } from '@/components/home/QuestionCards';
import { Banner } from '@/components/ui/Banner';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useNow, useToday } from '@/hooks/useNow';
import { t } from '@/i18n';
import { CleaningBody } from './CleaningBody';
import { AskBackupButton, CancelButton, ReassignButton, useHasBackup } from './HostActions';
import { MarkDoneButton } from './MarkDoneButton';

function Remedies({ cleaning }: { cleaning: Cleaning }): ReactElement | null {
  const hasBackup = useHasBackup(cleaning);
  const mayClose = useToday() >= cleaning.date;
  if (!hasBackup && !mayClose) return null;
  return (
    <ButtonRow>
      {mayClose && <MarkDoneButton cleaning={cleaning} />}
      {hasBackup && <AskBackupButton cleaning={cleaning} />}
    </ButtonRow>
  );
}

/** A cleaning as its host sees it. */
export function HostsView({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const canAct = isInHostsHands(cleaning, useNow());
  const { trouble } = cleaning;
  const actions = canAct && (
    <ButtonRow>
      <CancelButton cleaning={cleaning} />
      <ReassignButton cleaning={cleaning} />
    </ButtonRow>
  );
  const warnings = (
    <>
      {trouble && <Banner text={t(`trouble.${trouble}`)} detail={t(`trouble.${trouble}Help`)} />}
      <QuestionCards accommodationId={cleaning.accommodationId} />
    </>
  );
  return (
    <CleaningBody cleaning={cleaning} footer={actions} warnings={warnings} hasChat>
      {canAct && <Remedies cleaning={cleaning} />}
    </CleaningBody>
  );
}
