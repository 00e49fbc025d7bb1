import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { type OutsideCleaning, outsideCleaningForm } from '@domain/earnings';
import { editedFields } from '@domain/rebase';
import { outsideSource, removeOutsideCleaning, saveOutsideCleaning } from '@/api/earnings';
import { MomentField } from '@/components/form/MomentField';
import { Submit } from '@/components/form/Submit';
import { FEE_INPUT, TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Placeholder } from '@/components/ui/Loaded';
import { Body, Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useStoredEditor } from '@/hooks/useStoredEditor';
import { t } from '@/i18n';
import { grouped } from '@/i18n/format';
import type { Routes, ScreenProps } from '@/navigation/routes';
import { confirm } from '@/store/prompts';

function OutsideForm({
  given,
  stored,
}: {
  given: Routes['OutsideCleaning'];
  stored: OutsideCleaning | null;
}): ReactElement {
  const [id] = useState(() => given.id ?? randomUUID());
  const { date, placeText = '' } = stored ?? given;
  const link = given.cleaningId ? { cleaningId: given.cleaningId } : {};
  const typed = { id, date, placeText, fee: stored ? grouped(stored.fee) : (given.fee ?? '') };
  const form = useStoredEditor(
    outsideCleaningForm,
    typed,
    (fields) => saveOutsideCleaning(id, { ...link, ...editedFields(stored ?? {}, fields) }),
    'close',
  );
  const remove = useAction(async () => {
    const question = {
      title: t('earnings.removeTitle'),
      body: t('earnings.removeBody'),
      action: t('earnings.remove'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await removeOutsideCleaning(id);
    form.close();
  });
  return (
    <Screen title={t(stored ? 'earnings.outside' : 'earnings.addOutside')}>
      <Body footer={<Submit form={form} />}>
        <MomentField control={form.control} name="date" mode="date" label={t('common.date')} />
        <TextField control={form.control} name="placeText" label={t('earnings.place')} />
        <TextField control={form.control} name="fee" label={t('common.fee')} {...FEE_INPUT} />
        {stored && (
          <Button
            look="danger"
            icon="trash-outline"
            label={t('earnings.remove')}
            busy={remove.busy}
            onPress={remove.run}
          />
        )}
      </Body>
    </Screen>
  );
}

export function OutsideCleaningScreen({ route: { params } }: ScreenProps<'OutsideCleaning'>): ReactElement {
  const { data, error } = useLive(params.id ? outsideSource(params.id) : null);
  if (params.id && data === undefined)
    return (
      <Screen title={t('earnings.outside')}>
        <Body>
          <Placeholder error={error} />
        </Body>
      </Screen>
    );
  return <OutsideForm given={params} stored={data ?? null} />;
}
