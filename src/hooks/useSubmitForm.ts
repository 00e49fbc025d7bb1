import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { create } from 'zustand';
import { type Problem, problemOf } from '@/api/problems';

/** Counts the submits that a form's own checks have stopped. */
export const useStoppedSubmits = create(() => ({ count: 0 }));

// After the errors have been drawn.
const noteStopped = (): void =>
  void setTimeout(() => useStoppedSubmits.setState(({ count }) => ({ count: count + 1 })), 100);

export interface Submission {
  submit(): void;
  busy: boolean;
  /** Why the last attempt failed. */
  problem: Problem | null;
}

export type SubmitForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> &
  Submission;

/** A form checked by a domain schema. What was typed stays when `save` fails. */
export function useSubmitForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  save: (values: Output, form: UseFormReturn<Input, unknown, Output>) => Promise<unknown>,
): SubmitForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [problem, setProblem] = useState<Problem | null>(null);
  const busy = form.formState.isSubmitting;
  const submit = (): void => {
    if (busy) return;
    setProblem(null);
    form
      .handleSubmit((values) => save(values, form), noteStopped)()
      .catch((error: unknown) => setProblem(problemOf(error)));
  };
  return { ...form, submit, busy, problem };
}
