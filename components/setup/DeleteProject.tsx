import { type ReactElement, useState } from 'react';

import { Banner, Button, Sheet, Text, TextField } from '@/components/ui';
import { useMe, useSetup } from '@/hooks/useProject';
import { useServerCall } from '@/hooks/useServerCall';
import { useTeamEdits } from '@/components/setup/useTeamEdits';
import { useTranslation } from '@/hooks/useTranslation';
import { foldText } from '@/models/text';

export function DeleteProject(): ReactElement | null {
  const { t } = useTranslation();
  const { ownerId, name } = useSetup().project;
  const [asking, setAsking] = useState(false);
  if (useMe().userId !== ownerId) return null;
  return (
    <>
      <Button variant="danger" icon="trash-outline" label={t('setup.delete.action')} onPress={() => setAsking(true)} />
      {asking && <DeleteSheet name={name} onClose={() => setAsking(false)} />}
    </>
  );
}

function DeleteSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const team = useTeamEdits();
  const call = useServerCall();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const matches = foldText(typed) === foldText(name);

  function submit(): void {
    setTried(true);
    if (matches) void call.run(team.deleteProject);
  }

  return (
    <Sheet
      title={t('setup.delete.action')}
      onClose={onClose}
      footer={<Button variant="destructive" label={t('setup.delete.confirm')} busy={call.busy} onPress={submit} />}
    >
      <Text secondary>{t('setup.delete.warning', { project: name })}</Text>
      <TextField
        autoFocus
        keepFocus
        autoCorrect={false}
        label={t('setup.delete.prompt')}
        value={typed}
        error={tried && !matches ? t('setup.delete.mismatch') : undefined}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      {call.failure && <Banner tone="danger" message={call.failure} />}
    </Sheet>
  );
}
