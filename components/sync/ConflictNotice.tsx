import { type ReactElement, useState } from 'react';

import { Banner, Sheet } from '@/components/ui';
import { useProjectState } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

import { ConflictCard } from './ConflictCard';
import { bannerStyles } from './ProjectBanners';
import { ShortList } from './ShortList';

/** Tells the author of a lost change, until they have looked at both values and chosen one. */
export function ConflictNotice(): ReactElement | null {
  const hasAny = useProjectState((state) => state.notices.length > 0);
  // Unmounting closes the sheet, so that the next loss does not open it by itself.
  return hasAny ? <Notices /> : null;
}

function Notices(): ReactElement {
  const { t } = useTranslation();
  const notices = useProjectState((state) => state.notices);
  const [open, setOpen] = useState(false);
  const count = notices.length;

  return (
    <>
      <Banner
        tone="info"
        icon="people-outline"
        message={
          count === 1
            ? t('sync.conflict.one', { title: notices[0].activity.title })
            : t('sync.conflict.many', { count })
        }
        action={{ label: t('sync.conflict.review'), onPress: () => setOpen(true) }}
        style={bannerStyles.strip}
      />
      <Sheet visible={open} title={t('sync.conflict.title')} onClose={() => setOpen(false)}>
        <ShortList items={notices} draw={(notice) => <ConflictCard key={notice.conflict.changeId} {...notice} />} />
      </Sheet>
    </>
  );
}
