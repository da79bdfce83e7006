import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Sheet, showToast, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useMe, useSetup } from '@/hooks/useProject';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import type { Member } from '@/models/types';

import { useAssignmentFields } from './useAssignmentFields';
import { useHandOverText } from './useHandOverText';
import { useTeamEdits } from './useTeamEdits';

interface Props {
  member: Member;
  email: string | undefined;
  onClose: () => void;
}

export function MemberSheet({ member, email, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const team = useTeamEdits();
  const call = useServerCall();
  const isOwner = useSetup().project.ownerId === member.userId;
  const isMe = useMe().userId === member.userId;
  const { fields, choice, take } = useAssignmentFields(member, { fixedRole: isOwner });
  const handOver = useHandOverText()(member.userId, choice);

  async function save(): Promise<void> {
    const assignment = take();
    if (!assignment) return;
    await team.assign(member, assignment);
    onClose();
    showToast({ message: t('setup.team.saved', { name: member.displayName }) });
  }

  async function remove(): Promise<void> {
    if (await team.remove(member)) onClose();
  }

  return (
    <Sheet
      title={member.displayName}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          {!isOwner && (
            <Button
              variant="danger"
              label={t(isMe ? 'setup.leave.action' : 'setup.team.remove')}
              disabled={call.busy}
              onPress={() => call.run(remove)}
            />
          )}
          <Button label={t('common.save')} busy={call.busy} onPress={() => call.run(save)} style={styles.save} />
        </View>
      }
    >
      {email !== undefined && <Text selectable>{email}</Text>}
      {isOwner && <Text secondary>{t('setup.team.ownerStays')}</Text>}
      {fields}
      {handOver !== '' && <Banner tone="info" icon="swap-horizontal-outline" message={handOver} />}
      {call.failure && <Banner tone="danger" message={call.failure} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flex: 1 },
});
