import type { IconName } from '@/components/ui';
import type { ReasonCategory } from '@/models/types';

export const REASON_ICONS: Record<ReasonCategory, IconName> = {
  prerequisiteWork: 'git-branch-outline',
  materials: 'cube-outline',
  equipment: 'construct-outline',
  labour: 'people-outline',
  informationDesign: 'document-text-outline',
  weather: 'rainy-outline',
  inspection: 'clipboard-outline',
  other: 'ellipsis-horizontal-circle-outline',
};
