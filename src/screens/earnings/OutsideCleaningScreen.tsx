import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { outsideCleaningForm } from '@domain/earnings';
import { removeOutsideCleaning, saveOutsideCleaning } from '@/api/earnings';
import { MomentField } from '@/components/form/MomentField';
import { Submit } from '@/components/form/Submit';
import { FEE_INPUT, TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Body, Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useEditor } from '@/hooks/useEditor';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { confirm } from '@/store/prompts';

export function OutsideCleaningScreen({ route }: ScreenProps<'OutsideCleaning'>): ReactElement {
  const { id, date, placeText = '', fee = '' } = route.params;
  const form = useEditor(
    outsideCleaningForm,
    { id: id ?? randomUUID(), date, placeText, fee },
    saveOutsideCleaning,
    'close',
  );
  const remove = useAction(async (storedId: string) => {
    const question = {
      title: t('earnings.removeTitle'),
      body: t('earnings.removeBody'),
      action: t('earnings.remove'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await removeOutsideCleaning(storedId);
    form.close();
  });
  return (
    <Screen title={t(id ? 'earnings.outside' : 'earnings.addOutside')}>
      <Body footer={<Submit form={form} />}>
        <MomentField control={form.control} name="date" mode="date" label={t('common.date')} />
        <TextField control={form.control} name="placeText" label={t('earnings.place')} />
        <TextField control={form.control} name="fee" label={t('common.fee')} {...FEE_INPUT} />
        {id ? (
          <Button
            look="danger"
            icon="trash-outline"
            label={t('earnings.remove')}
            busy={remove.busy}
            onPress={() => remove.run(id)}
          />
        ) : null}
      </Body>
    </Screen>
  );
}
