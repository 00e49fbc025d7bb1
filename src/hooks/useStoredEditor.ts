import { useEffect, useRef } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { isSame, rebase } from '@domain/rebase';
import { type Editor, useEditor } from './useEditor';

/** An editor of live data. It always holds `stored` as it now is with its user's edits on top, so those are all that differs. */
export function useStoredEditor<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  stored: NoInfer<Input>,
  save: (values: Output) => Promise<unknown>,
  then: 'stay' | 'close',
): Editor<Input, Output> {
  const form = useEditor(schema, stored as DefaultValues<Input>, save, then);
  const followed = useRef(stored);

  useEffect(() => {
    if (form.busy || isSame(followed.current, stored)) return;
    followed.current = stored;
    const typed = form.getValues();
    const merged = rebase(form.formState.defaultValues as Input, typed, stored);
    form.reset(stored, { keepValues: true });
    if (!isSame(typed, merged)) form.reset(merged, { keepDefaultValues: true });
  });
  return form;
}
