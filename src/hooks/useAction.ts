import { useMutation } from '@tanstack/react-query';
import { problemText } from '@/i18n/problems';
import { toast } from '@/store/prompts';

export interface Action<Input> {
  run(input: Input): void;
  busy: boolean;
}

/** A button's request. A failure shows as a toast, which outlives a button that the failure takes off the screen. */
export function useAction<Input = void>(request: (input: Input) => Promise<unknown>): Action<Input> {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => request(input),
    onError: (error) => toast(problemText(error), 'danger'),
  });
  return { run: (input) => mutate(input), busy: isPending };
}
