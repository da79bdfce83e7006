import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { isFresh } from '@/models/plan/snapshotAge';
import type { Instant } from '@/models/types';
import type { ProjectSummary } from '@/services/sync/types';

export interface SyncLook {
  label: string;
  /** For a phone's header, where the icon alone says "offline". */
  shortLabel: string;
  tone: Tone;
  icon: IconName;
}

export type SyncStatus = Pick<ProjectSummary, 'pending' | 'needsAttention' | 'pause' | 'absence' | 'confirmedAt'>;

/** How a project's sync state shows, in the header and on its tile alike. Undefined while there is nothing sure to say. */
export function syncLook(t: TFunction, status: SyncStatus, now: Instant): SyncLook | undefined {
  const { pending, needsAttention, confirmedAt } = status;
  // A lapse has a banner of its own, and the plan still syncs.
  const pause = status.absence ?? (status.pause === 'lapsed' ? null : status.pause);
  const parts = [
    pause && t(`sync.state.${pause}`),
    pending > 0 && t('sync.pending', { count: pending }),
    needsAttention > 0 && t('sync.attentionCount', { count: needsAttention }),
  ].filter((part) => typeof part === 'string');
  const isFault = pause && pause !== 'offline';
  const words = { label: parts.join(' · '), shortLabel: parts.at(isFault ? 0 : -1) ?? '' };

  if (isFault || needsAttention > 0) return { ...words, tone: 'danger', icon: 'alert-circle-outline' };
  if (pause) return { ...words, tone: 'warning', icon: 'cloud-offline-outline' };
  if (pending > 0) return { ...words, tone: 'info', icon: 'cloud-upload-outline' };
  if (!isFresh(confirmedAt, now)) return undefined;
  return { label: t('sync.synced'), shortLabel: t('sync.synced'), tone: 'success', icon: 'cloud-done-outline' };
}
