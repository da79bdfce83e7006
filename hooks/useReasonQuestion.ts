import { create } from 'zustand';

import type { Activity, Reason } from '@/models/types';

export interface ReasonQuestion {
  /** Of the activity that was missed. */
  title: string;
  /** In place of "Why was it missed?". */
  heading?: string;
  /** What they were waiting for is offered first. */
  about: readonly Activity[];
  given: Reason | null;
  /** False keeps the picker open with its note, as after a save that failed. */
  accept: (reason: Reason) => Promise<boolean>;
  /** Offers to go on with no reason. It answers as `accept` does. */
  skip?: () => Promise<boolean>;
}

export interface OpenReasonQuestion extends ReasonQuestion {
  close: (accepted: boolean) => void;
}

export const useReasonQuestion = create<OpenReasonQuestion | null>(() => null);

/** Opens the Reason picker. Resolves to false when the user cancels. */
export function askReason(question: ReasonQuestion): Promise<boolean> {
  useReasonQuestion.getState()?.close(false);
  return new Promise((resolve) => {
    const close = (accepted: boolean): void => {
      useReasonQuestion.setState((open) => (open?.close === close ? null : open), true);
      resolve(accepted);
    };
    useReasonQuestion.setState({ ...question, close }, true);
  });
}
