import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';

import { LIMITS } from '@/constants/limits';
import { wasRefused } from '@/services/api/calls';
import { ApiError } from '@/services/api/types';
import { newId } from '@/services/platform/ids';

import { useTranslation } from './useTranslation';

const WORDED_CODES = [
  'unreachable',
  'unauthorized',
  'forbidden',
  'not_found',
  'subscription_lapsed',
  'invite_invalid',
  'wrong_password',
  'changed_meanwhile',
  'invalid_request',
  'rate_limited',
  'too_many_projects',
  'too_many_invites',
] as const;

/** Why a call to the server failed, in the user's language. The server's own messages are English only. */
export function wordFailure(t: TFunction, error: unknown): string {
  const code = WORDED_CODES.find((each) => error instanceof ApiError && error.code === each);
  return t(`account.failure.${code ?? 'other'}`, LIMITS);
}

export interface ServerCall {
  /**
   * Runs the task unless the last one is still running. Never rejects.
   * `requestId` stays the same until the server has answered, which marks the next try after a lost reply as a retry.
   */
  run(task: (requestId: string) => Promise<void>): Promise<void>;
  busy: boolean;
  /** Why the last task failed, worded. */
  failure: string | null;
}

/** For the few actions that need a connection. Edits of the plan go through the queue instead. */
export function useServerCall(): ServerCall {
  const { t } = useTranslation();
  const running = useRef(false);
  const unanswered = useRef<string>(null);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function run(task: (requestId: string) => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await task((unanswered.current ??= newId()));
      unanswered.current = null;
    } catch (failure) {
      if (wasRefused(failure)) unanswered.current = null;
      setError(failure);
    }
    running.current = false;
    setBusy(false);
  }

  return { run, busy, failure: error ? wordFailure(t, error) : null };
}
