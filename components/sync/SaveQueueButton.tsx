import type { ReactElement } from 'react';

import { Button, showToast } from '@/components/ui';
import { useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { dayOf } from '@/models/plan/weeks';
import { saveJsonFile } from '@/services/platform/saveFile';

export function SaveQueueButton(): ReactElement {
  const { t } = useTranslation();
  const project = useProjectSync();
  const save = (): Promise<void> =>
    saveJsonFile(`weekboard-changes-${dayOf(new Date(project.now()))}.json`, project.exportQueue()).catch(() =>
      showToast({ message: t('common.notSaved') }),
    );
  return <Button variant="plain" icon="document-outline" label={t('sync.queue.saveToFile')} onPress={save} />;
}
