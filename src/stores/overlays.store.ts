import { create } from 'zustand';

/** A question can open under the finger, so the second half of a double tap must not confirm it. */
export const ARMING_MS = 500;

export interface Question<Answer extends string = string> {
  title: string;
  body: string;
  /** Cancel is always offered as well. */
  answers: { value: Answer; label: string; isDestructive?: boolean }[];
}

export interface Toast {
  id: number;
  tone: 'success' | 'error';
  text: string;
}

interface Overlays {
  dialog: (Question & { id: number; settle(answer: string | null): void }) | null;
  toasts: Toast[];
}

export const useOverlays = create<Overlays>(() => ({ dialog: null, toasts: [] }));

let nextId = 0;

/** With `id`, a tap that was meant for an earlier dialog does nothing. */
export function answerDialog(answer: string | null, id?: number): void {
  const { dialog } = useOverlays.getState();
  if (!dialog || (id !== undefined && id !== dialog.id)) return;
  useOverlays.setState({ dialog: null });
  dialog.settle(answer);
}

/** Resolves once: with the answer, or with null when the dialog is dismissed or replaced. */
export function ask<const Answer extends string>(
  question: Question<Answer>
): Promise<Answer | null> {
  answerDialog(null);
  return new Promise((resolve) => {
    const settle = (answer: string | null): void => resolve(answer as Answer | null);
    useOverlays.setState({ dialog: { ...question, id: nextId++, settle } });
  });
}

export async function confirm(title: string, body: string, label: string): Promise<boolean> {
  const answers = [{ value: 'yes', label, isDestructive: true }];
  return (await ask({ title, body, answers })) !== null;
}

export function toast(tone: Toast['tone'], text: string): void {
  useOverlays.setState(({ toasts }) => ({
    toasts: [...toasts.filter((each) => each.text !== text), { id: nextId++, tone, text }],
  }));
}

export function dropToast(id: number): void {
  useOverlays.setState(({ toasts }) => ({ toasts: toasts.filter((each) => each.id !== id) }));
}
