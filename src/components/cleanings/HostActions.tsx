import { type ReactElement, useState } from 'react';
import type { Cleaning } from '@domain/cleaning';
import { cancelCleaning, reassignCleaning } from '@/api/cleanings';
import { ManagerPicker } from '@/components/people/ManagerPicker';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { confirm } from '@/store/prompts';

/** What a host can do until a cleaning starts. */
export function HostActions({ cleaning: { id: cleaningId, region } }: { cleaning: Cleaning }): ReactElement {
  const [picking, setPicking] = useState(false);
  const reassign = useAction((managerId: string) => reassignCleaning({ cleaningId, managerId }));
  const cancel = useAction(async () => {
    const question = {
      title: t('cleaning.cancelTitle'),
      body: t('cleaning.cancelBody'),
      action: t('cleaning.cancel'),
    };
    if (await confirm({ ...question, destructive: true })) await cancelCleaning({ cleaningId });
  });
  return (
    <Row>
      <Column fill>
        <Button look="danger" label={t('cleaning.cancel')} busy={cancel.busy} onPress={cancel.run} />
      </Column>
      <Column fill>
        <Button label={t('cleaning.reassign')} busy={reassign.busy} onPress={() => setPicking(true)} />
      </Column>
      {picking && (
        <ManagerPicker
          title={t('cleaning.reassign')}
          region={region}
          onPick={reassign.run}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}
