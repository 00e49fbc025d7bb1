import { create } from 'zustand';

interface Question {
  title: string;
  body: string;
  /** The label of the button that goes ahead. */
  action: string;
  destructive?: boolean;
}

interface Prompts {
  question: (Question & { answer(yes: boolean): void }) | null;
  toast: { text: string; tone: 'success' | 'danger' } | null;
}

export const usePrompts = create<Prompts>(() => ({ question: null, toast: null }));

export function confirm(question: Question): Promise<boolean> {
  usePrompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      usePrompts.setState({ question: null });
      resolve(yes);
    };
    usePrompts.setState({ question: { ...question, answer } });
  });
}

export function toast(text: string, tone: 'success' | 'danger' = 'success'): void {
  usePrompts.setState({ toast: { text, tone } });
}
