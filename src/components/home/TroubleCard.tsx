import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { present } from '@domain/lists';
import { managerText } from '@/components/cleanings/CleaningCard';
import { AskBackupButton, ReassignButton, useHasBackup } from '@/components/cleanings/HostActions';
import { MarkDoneButton } from '@/components/cleanings/MarkDoneButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { t } from '@/i18n';
import { nearDayText, placeText, windowText } from '@/i18n/format';
import { AttentionCard } from './AttentionCard';

const ICONS = {
  no_start: 'alarm',
  unanswered: 'hourglass',
  unassigned: 'person-remove',
  overdue: 'alert-circle',
} as const;

/** A cleaning that needs its host, with the ways out. */
export function TroubleCard({ cleaning }: { cleaning: Cleaning }): ReactElement | null {
  const navigation = useNavigation();
  const hasBackup = useHasBackup(cleaning);
  const { id: cleaningId, trouble, guestArrives } = cleaning;
  if (!trouble) return null;
  const when = present([
    nearDayText(cleaning.date),
    windowText(cleaning),
    guestArrives ? t('cleaning.sameDay') : null,
  ]).join(' · ');
  return (
    <AttentionCard
      tone="danger"
      icon={ICONS[trouble]}
      title={t(`trouble.${trouble}`)}
      lines={[placeText(cleaning), when, managerText(cleaning)]}
      onPress={() => navigation.navigate('Cleaning', { cleaningId })}
    >
      <ButtonRow>
        {trouble === 'overdue' ? (
          <MarkDoneButton cleaning={cleaning} />
        ) : (
          hasBackup && <AskBackupButton cleaning={cleaning} />
        )}
        <ReassignButton cleaning={cleaning} />
      </ButtonRow>
    </AttentionCard>
  );
}
