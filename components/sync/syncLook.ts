import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { ProjectSummary } from '@/services/sync/types';

export interface SyncLook {
  label: string;
  /** For a phone's header, where the icon alone says "offline". */
  shortLabel: string;
  tone: Tone;
  icon: IconName;
}

export type SyncStatus = Pick<ProjectSummary, 'pending' | 'needsAttention'> & { offline: boolean };

/** How a project's sync state shows, in the header and on its tile alike. */
export function syncLook(t: TFunction, { pending, needsAttention, offline }: SyncStatus): SyncLook {
  const parts = [
    offline && t('sync.offline'),
    pending > 0 && t('sync.pending', { count: pending }),
    needsAttention > 0 && t('sync.attentionCount', { count: needsAttention }),
  ].filter((part) => part !== false);
  const words = { label: parts.join(' · ') || t('sync.synced'), shortLabel: parts.at(-1) ?? t('sync.synced') };

  if (needsAttention > 0) return { ...words, tone: 'danger', icon: 'alert-circle-outline' };
  if (offline) return { ...words, tone: 'warning', icon: 'cloud-offline-outline' };
  if (pending > 0) return { ...words, tone: 'info', icon: 'cloud-upload-outline' };
  return { ...words, tone: 'success', icon: 'cloud-done-outline' };
}
