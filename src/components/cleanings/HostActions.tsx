import { type ReactElement, useState } from 'react';
import { hasDeclined } from '@domain/asking';
import { type Cleaning, isNotStarted } from '@domain/cleaning';
import { present } from '@domain/lists';
import { SLOTS } from '@domain/place';
import { askBackup, cancelCleaning, reassignCleaning } from '@/api/cleanings';
import { placeSource } from '@/api/places';
import { ManagerPicker } from '@/components/people/ManagerPicker';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';
import { confirm } from '@/store/prompts';

interface Props {
  cleaning: Cleaning;
}

export function ReassignButton({ cleaning }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const reassign = useAction((managerId: string) => reassignCleaning({ cleaningId: cleaning.id, managerId }));
  return (
    <>
      <Button label={t('cleaning.reassign')} busy={reassign.busy} onPress={() => setPicking(true)} />
      {picking && (
        <ManagerPicker
          title={t('cleaning.reassign')}
          region={cleaning.region}
          currentId={cleaning.managerId}
          declinedIds={cleaning.declines
            .map(({ managerId }) => managerId)
            .filter((managerId) => hasDeclined(cleaning, managerId))}
          onPick={reassign.run}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function CancelButton({ cleaning }: Props): ReactElement {
  const cancel = useAction(async () => {
    const question = {
      title: t('cleaning.cancelTitle'),
      body: t('cleaning.cancelBody'),
      action: t('cleaning.cancel'),
    };
    if (await confirm({ ...question, destructive: true })) await cancelCleaning({ cleaningId: cleaning.id });
  });
  return <Button look="danger" label={t('cleaning.cancel')} busy={cancel.busy} onPress={cancel.run} />;
}

/** Whether a cleaning in trouble has another of its place's managers to turn to. */
export function useHasBackup(cleaning: Cleaning): boolean {
  const { trouble, managerId, secondId, accommodationId } = cleaning;
  const place = useLive(
    trouble && managerId && !secondId && isNotStarted(cleaning) ? placeSource(accommodationId) : null,
  ).data;
  return present(SLOTS.map((slot) => place?.[`${slot}ManagerId`])).some(
    (id) => id !== managerId && !hasDeclined(cleaning, id),
  );
}

export function AskBackupButton({ cleaning }: Props): ReactElement {
  const ask = useAction(() => askBackup({ cleaningId: cleaning.id }));
  return <Button look="soft" label={t('cleaning.askBackup')} busy={ask.busy} onPress={ask.run} />;
}
