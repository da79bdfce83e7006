import { type ReactElement, useState } from 'react';

import { Banner, Sheet } from '@/components/ui';
import { useProjectState } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import type { Notice } from '@/services/sync/types';

import { bannerStyles } from './bannerStyles';
import { ConflictCard } from './ConflictCard';
import { ShortList } from './ShortList';
import { useNoticeText } from './useNoticeText';

/** Tells the author of a lost change, until they have looked at both values and chosen one. */
export function ConflictNotice(): ReactElement | null {
  const notices = useProjectState((state) => state.notices);
  // Unmounting closes the sheet, so that the next loss does not open it by itself.
  return notices.length > 0 ? <Notices notices={notices} /> : null;
}

function Notices({ notices }: { notices: readonly Notice[] }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const texts = notices.map(useNoticeText());
  const [{ winner, subject }] = texts;
  const title = t(`sync.conflict.${texts.every((text) => text.winner === winner) ? winner : 'nobody'}.title`);
  const count = notices.length;

  return (
    <>
      <Banner
        tone="info"
        icon="people-outline"
        message={`${title}: ${count === 1 ? subject : t('sync.conflict.many', { count })}`}
        action={{ label: t('sync.conflict.review'), onPress: () => setOpen(true) }}
        style={bannerStyles.strip}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <ShortList items={notices} draw={(notice) => <ConflictCard key={notice.conflict.changeId} notice={notice} />} />
      </Sheet>
    </>
  );
}
