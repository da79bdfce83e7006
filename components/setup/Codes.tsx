import { type ReactElement, useState } from 'react';

import { useSetup } from '@/hooks/useProject';
import { useSetupEdits } from '@/components/setup/useSetupEdits';
import { useSetupForm } from '@/components/setup/useSetupForm';
import { useTranslation } from '@/hooks/useTranslation';
import { live, rowOf } from '@/models/plan/setup';
import type { WorkBreakdown } from '@/models/types';

import { AddEntry } from './AddEntry';
import { EditSheet } from './EditSheet';
import { EntryRow } from './EntryRow';
import { FormText } from './FormText';
import { ListCard } from './ListCard';

const labelOf = ({ code, title }: WorkBreakdown): string => [code, title].filter(Boolean).join(' · ');

export function Codes(): ReactElement {
  const { t } = useTranslation();
  const setup = useSetup();
  const [openId, setOpenId] = useState<string | null>(null);
  const open = rowOf(setup.workBreakdowns, openId);
  return (
    <ListCard
      title={t('setup.codes.title')}
      hint={t('setup.codes.hint')}
      entries={live(setup.workBreakdowns)}
      textOf={labelOf}
      renderRow={(row) => <EntryRow label={labelOf(row)} onPress={() => setOpenId(row.id)} />}
    >
      <AddEntry
        kind="workBreakdown"
        fields={[
          { name: 'code', label: t('setup.codes.new'), flex: 4 },
          { name: 'title', label: t('activity.field.title'), flex: 5 },
        ]}
        buttonLabel={t('setup.codes.add')}
      />
      {open && <CodeSheet row={open} onClose={() => setOpenId(null)} />}
    </ListCard>
  );
}

function CodeSheet({ row, onClose }: { row: WorkBreakdown; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { deleteCode } = useSetupEdits();
  const { control, formState, submit } = useSetupForm(
    { kind: 'workBreakdown', targetId: row.id },
    { code: row.code, title: row.title },
    onClose,
  );
  return (
    <EditSheet
      title={t('setup.codes.edit')}
      dirty={formState.isDirty}
      gone={row.deleted}
      onSave={submit}
      onDelete={() => deleteCode(row)}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="code"
        label={t('activity.field.code')}
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FormText control={control} name="title" label={t('activity.field.title')} onSubmitEditing={submit} />
    </EditSheet>
  );
}
