import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, IconButton, Text, View } from '@/components/ui';
import { PressTarget } from '@/components/ui/plain';
import { colors, radius, size } from '@/constants/theme';
import { useProjectState } from '@/hooks/useProject';

import { useBoardTools } from '../BoardContext';
import { joinParts } from '../cardFace';
import { DETAIL, TITLE, TRAY } from '../metrics';
import { BACKLOG_CARD, type BacklogFace } from './backlogFace';

/** What the button beside a card does. */
export type SideAction = 'dismiss' | 'restore';

interface FaceProps extends BacklogFace {
  lines: number;
}

interface Props extends FaceProps {
  id: string;
  height: number;
  side?: SideAction;
  onSide(id: string): unknown;
}

export const BacklogCard = memo(function BacklogCard({ id, height, side, onSide, ...face }: Props): ReactElement {
  const { t, drag, openActivity } = useBoardTools();
  const pending = useProjectState((state) => state.pendingIds.has(id));
  const inHand = useStore(drag.state, ({ lifted }) => lifted?.held.activity.id === id);
  const { title, dates, note, place, missed } = face;
  const status = t(missed ? 'moves.backlog.group.missed' : 'common.status.backlog');
  return (
    <View style={[styles.card, styles.inList, { height }, inHand && styles.inHand]}>
      <PressTarget
        role="button"
        testID="backlog-card"
        aria-label={joinParts([title, status, note, dates, place, pending && t('board.card.pending')], ', ')}
        onPress={() => drag.isTap() && openActivity(id)}
        style={styles.body}
      >
        <Words {...face} pending={pending} />
      </PressTarget>
      {side && (
        <IconButton
          icon={side === 'dismiss' ? 'close' : 'arrow-undo-outline'}
          color={side === 'dismiss' ? colors.textMuted : colors.primary}
          label={t(`moves.backlog.${side}`, { title })}
          onPress={() => onSide(id)}
          style={styles.side}
        />
      )}
    </View>
  );
});

export function LiftedBacklogCard(face: FaceProps): ReactElement {
  return (
    <View style={[styles.card, styles.body]}>
      <Words {...face} pending={false} />
    </View>
  );
}

function Words({
  title,
  dates,
  place,
  note,
  missed,
  colour,
  lines,
  pending,
}: FaceProps & { pending: boolean }): ReactElement {
  return (
    <>
      <View style={[styles.stripe, { backgroundColor: colour }]} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text bold numberOfLines={lines} style={styles.title}>
            {title}
          </Text>
          {dates ? (
            <Text secondary style={styles.dates}>
              {dates}
            </Text>
          ) : null}
        </View>
        <View style={styles.line}>
          <Text secondary numberOfLines={1} style={styles.place}>
            {place}
          </Text>
          {note ? (
            <Text bold numberOfLines={1} color={missed ? colors.danger : colors.badgeText} style={styles.note}>
              {note}
            </Text>
          ) : null}
          {pending && <Icon name="cloud-upload-outline" size={14} color={colors.textSecondary} />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  inList: { marginHorizontal: TRAY.pad, marginBottom: BACKLOG_CARD.gap },
  inHand: { opacity: 0.3 },
  body: { flex: 1, flexDirection: 'row' },
  stripe: { width: BACKLOG_CARD.stripe },
  words: { flex: 1, paddingHorizontal: BACKLOG_CARD.padX, paddingVertical: BACKLOG_CARD.padY },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: BACKLOG_CARD.gap },
  title: { ...TITLE, flex: 1 },
  dates: { ...DETAIL, lineHeight: TITLE.lineHeight },
  place: { ...DETAIL, flexShrink: 1 },
  note: { ...DETAIL, flexShrink: 0, maxWidth: '70%' },
  side: { width: size.target, borderRadius: 0 },
});
