import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FormSheet } from '@/components/FormSheet';
import { Banner, Button, showToast, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useMe, useSetup } from '@/hooks/useProject';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import type { Member } from '@/models/types';
import { hasCode } from '@/services/api/transport';

import { TakenNames } from './TakenNames';
import { useAssignmentFields } from './useAssignmentFields';
import { useHandOverText } from './useHandOverText';
import { useRemoval } from './useRemoval';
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
  const { fields, choice, edit, check, reset } = useAssignmentFields(member, { fixedRole: isOwner });
  const remove = useRemoval(member.deleted, onClose);
  const handOver = useHandOverText()(member.userId, choice);

  async function save(): Promise<void> {
    if (!edit) return onClose();
    if (!check()) return;
    try {
      await team.assign(member, edit);
    } catch (error) {
      if (hasCode(error, 'changed_meanwhile')) reset();
      throw error;
    }
    onClose();
    showToast({ message: t('setup.team.saved', { name: member.displayName }) });
  }

  return (
    <FormSheet
      dirty={edit !== null}
      title={member.displayName}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          {!isOwner && (
            <Button
              variant="danger"
              label={t(isMe ? 'setup.leave.action' : 'setup.team.remove')}
              disabled={call.busy}
              onPress={() => call.run(() => remove(() => team.remove(member)))}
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
      {member.role === 'planner' && choice.role !== 'planner' && (
        <Text variant="small" secondary>
          {t('setup.team.invitesEnd')}
        </Text>
      )}
      <TakenNames holders={[member]} />
      {call.failure && <Banner tone="danger" message={call.failure} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flex: 1 },
});
