import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { type AgendaSection, awaitsMark, type LeftToMark } from '@/models/ppc/commitments';

interface Props {
  sections: AgendaSection[];
  elsewhere: LeftToMark;
  onShowAll: () => void;
}

/** Calls the week closed out only when nothing is left outside the list either. */
export function AgendaFooter({ sections, elsewhere, onShowAll }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (elsewhere.needingReason > 0) {
    return (
      <Banner
        message={t('commitments.othersNeedReason', { count: elsewhere.needingReason })}
        action={{ label: t('commitments.showAll'), onPress: onShowAll }}
      />
    );
  }
  if (sections.length === 0 || sections.some(({ data }) => data.some(awaitsMark))) return null;
  const message =
    elsewhere.open > 0 ? t('commitments.listMarked', { count: elsewhere.open }) : t('commitments.allMarked');
  return <Banner tone="success" icon="checkmark-done" message={message} />;
}
