import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { t } from '@/i18n';
import { confirm, toast } from '@/store/prompts';
import { type SubmitForm, useSubmitForm } from './useSubmitForm';

/** Asks before the screen is left with something typed and not saved. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    const question = {
      title: t('common.unsavedTitle'),
      body: t('common.unsavedBody'),
      action: t('common.leave'),
    };
    void confirm({ ...question, destructive: true }).then((yes) => yes && navigation.dispatch(data.action));
  });
}

/** What a form's `save` returns when its user thought better of it. */
export const CALLED_OFF = Symbol('called off');

export type Editor<Input extends FieldValues, Output> = SubmitForm<Input, Output> & { close(): void };

/** A screen's form: guarded until it is saved, after which the screen stays or closes. */
export function useEditor<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  save: (values: Output) => Promise<unknown>,
  then: 'stay' | 'close',
): Editor<Input, Output> {
  const navigation = useNavigation();
  const [closing, setClosing] = useState(false);
  const form = useSubmitForm(schema, defaultValues, async (values, { getValues, reset }) => {
    const submitted = structuredClone(getValues());
    if ((await save(values)) === CALLED_OFF) return;
    reset(submitted, { keepValues: true });
    toast(t('common.saved'));
    setClosing(then === 'close');
  });
  useLeaveGuard(form.formState.isDirty && !closing);
  useEffect(() => {
    if (closing) navigation.goBack();
  }, [closing, navigation]);
  return { ...form, close: () => setClosing(true) };
}
