import { type ReactElement, type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Chip } from '@/components/ui';
import { useBoardChoices } from '@/hooks/board/useBoardChoices';
import { useTranslation } from '@/hooks/useTranslation';
import { filterSize } from '@/models/plan/filters';

import { FilterSheet } from './FilterSheet';

interface Props {
  withIcon?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Further choices, for the foot of its sheet. */
  children?: ReactNode;
}

/** Shows and changes the project's one filter on this device. */
export function FilterChip({ withIcon = true, style, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { filter, choose } = useBoardChoices();
  const [open, setOpen] = useState(false);
  const count = filterSize(filter);
  const icon = count > 0 ? 'funnel' : 'funnel-outline';
  return (
    <>
      <Chip
        icon={withIcon ? icon : undefined}
        label={count > 0 ? t('board.filter.on', { count }) : t('board.filter.title')}
        selected={count > 0}
        style={style}
        onPress={() => setOpen(true)}
      />
      {open && (
        <FilterSheet filter={filter} onChange={(next) => choose('filter', next)} onClose={() => setOpen(false)}>
          {children}
        </FilterSheet>
      )}
    </>
  );
}
