import type { ReactElement } from 'react';

import { Button, type ButtonVariant, showToast } from '@/components/ui';
import { usePlan, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { dayOf } from '@/models/plan/weeks';
import { failureLog, noteFailure } from '@/services/platform/failures';
import { saveFile } from '@/services/platform/saveFile';

interface Props {
  label: string;
  /** Goes into the file's name. */
  what: string;
  json: () => string | Promise<string>;
  variant?: ButtonVariant;
}

function SaveButton({ label, what, json, variant = 'plain' }: Props): ReactElement {
  const { t } = useTranslation();
  async function save(): Promise<void> {
    try {
      await saveFile(`weekboard-${what}-${dayOf(new Date())}.json`, 'json', await json());
    } catch (error) {
      noteFailure('saving a file', error);
      showToast({ message: t('common.notSaved') });
    }
  }
  return <Button variant={variant} icon="document-outline" label={label} onPress={save} />;
}

export function SaveQueueButton({ variant }: Pick<Props, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const project = useProjectSync();
  return (
    <SaveButton
      label={t('sync.queue.saveToFile')}
      what="changes"
      json={() => project.exportQueue()}
      variant={variant}
    />
  );
}

export function SavePlanButton(): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan((whole) => whole);
  const json = (): string => JSON.stringify({ ...plan.setup, activities: [...plan.all()] });
  return <SaveButton label={t('sync.lastCopy.save')} what="plan" json={json} variant="primary" />;
}

/** Needs neither an account nor a project. */
export function SaveFailuresButton(): ReactElement {
  const { t } = useTranslation();
  const json = async (): Promise<string> => JSON.stringify({ failures: await failureLog.read() }, null, 2);
  return <SaveButton label={t('sync.saveFailures')} what="failures" json={json} />;
}
