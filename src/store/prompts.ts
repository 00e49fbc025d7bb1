import { create } from 'zustand';

interface Question {
  title: string;
  body: string;
  /** The label of the button that goes ahead. */
  action: string;
  destructive?: boolean;
  /** The label of a second way to go ahead. */
  other?: string;
}

export type Reply = 'action' | 'other' | null;

interface Prompts {
  question: (Question & { answer(reply: Reply): void }) | null;
  toast: { text: string; tone: 'success' | 'danger' } | null;
}

export const usePrompts = create<Prompts>(() => ({ question: null, toast: null }));

/** Null if the user backs out. */
export function ask(question: Question): Promise<Reply> {
  usePrompts.getState().question?.answer(null);
  return new Promise((resolve) => {
    const answer = (reply: Reply): void => {
      usePrompts.setState({ question: null });
      resolve(reply);
    };
    usePrompts.setState({ question: { ...question, answer } });
  });
}

export const confirm = async (question: Question): Promise<boolean> => (await ask(question)) === 'action';

export function toast(text: string, tone: 'success' | 'danger' = 'success'): void {
  usePrompts.setState({ toast: { text, tone } });
}
