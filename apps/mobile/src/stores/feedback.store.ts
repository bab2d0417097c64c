import { create } from 'zustand';
import type { NoticeTone } from '@/components/ui/Notice';
import { haptics } from '@/lib/haptics';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action destroys something. */
  danger?: boolean;
}

interface Feedback {
  toast: { key: number; message: string; tone: NoticeTone } | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  /** Of the bands across the top of the app, which a toast stays below. */
  stripsHeight: number;
}

export const useFeedbackStore = create<Feedback>(() => ({
  toast: null,
  question: null,
  stripsHeight: 0,
}));

const TOAST_MS = 3000;
let toastsShown = 0;

/** A passing message. Anything that the user must act on belongs inline instead. */
export function toast(message: string, tone: NoticeTone = 'success'): void {
  if (tone === 'success' || tone === 'error') haptics[tone]();
  const key = ++toastsShown;
  useFeedbackStore.setState({ toast: { key, message, tone } });
  setTimeout(
    () => key === toastsShown && useFeedbackStore.setState({ toast: null }),
    tone === 'success' ? TOAST_MS : 2 * TOAST_MS
  );
}

export function confirm(question: Question): Promise<boolean> {
  useFeedbackStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useFeedbackStore.setState({ question: null });
      resolve(confirmed);
    };
    useFeedbackStore.setState({ question: { ...question, answer } });
  });
}
