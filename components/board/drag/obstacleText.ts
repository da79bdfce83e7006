import type { TFunction } from 'i18next';

import type { DropObstacle } from '@/models/board/drop';

export const obstacleText = (t: TFunction, obstacle: DropObstacle): string => t(`board.drop.${obstacle}`);
