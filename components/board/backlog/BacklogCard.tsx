import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, IconButton, type IconName, Text, View } from '@/components/ui';
import { PressTarget } from '@/components/ui/base/plain';
import { colors, radius, size } from '@/constants/theme';
import { useProjectState } from '@/hooks/useProject';

import { useBoardTools } from '../BoardContext';
import { joinParts } from '@/models/text';
import { CARD, DETAIL, TITLE, TRAY } from '../metrics';
import { BACKLOG_CARD, type BacklogFace, type BacklogFit } from './backlogFace';

/** What the button beside a card does. */
export type SideAction = 'dismiss' | 'restore';

type FaceProps = BacklogFace & BacklogFit;

interface Props extends FaceProps {
  id: string;
  /** Names the row, since a task can have two. */
  rowKey: string;
  movable: boolean;
  side?: SideAction;
  onPress(rowKey: string): void;
  onSide(rowKey: string): unknown;
}

export const BacklogCard = memo(function BacklogCard(props: Props): ReactElement {
  const { id, rowKey, movable, side, onPress, onSide, ...face } = props;
  const { t, drag, selection } = useBoardTools();
  const pending = useProjectState((state) => state.pendingIds.has(id));
  const inHand = useStore(drag.state, ({ lifted }) => lifted?.held.activity.id === id);
  const selected = useStore(selection, ({ picks }) => (picks && movable ? picks.get(id) === null : undefined));
  const { title, status, dates, note, place, height } = face;
  return (
    <View style={[styles.card, styles.inList, { height }, selected && styles.selected, inHand && styles.inHand]}>
      <PressTarget
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-checked={selected}
        testID="backlog-card"
        aria-label={joinParts(
          [title, status, note !== status && note, dates, place, pending && t('board.card.pending')],
          ', ',
        )}
        onPress={() => drag.isTap() && onPress(rowKey)}
        style={styles.body}
      >
        <Words {...face} icon={selected ? 'checkbox' : pending ? 'cloud-upload-outline' : undefined} />
      </PressTarget>
      {side && (
        <IconButton
          icon={side === 'dismiss' ? 'close' : 'arrow-undo-outline'}
          color={side === 'dismiss' ? colors.textMuted : colors.primary}
          label={t(`moves.backlog.${side}`, { title })}
          onPress={() => onSide(rowKey)}
          style={styles.side}
        />
      )}
    </View>
  );
});

export function LiftedBacklogCard(face: FaceProps): ReactElement {
  return (
    <View style={[styles.card, styles.body]}>
      <Words {...face} />
    </View>
  );
}

function Words(props: FaceProps & { icon?: IconName }): ReactElement {
  const { title, dates, place, note, alarming, colour, titleLines, detailLines, icon } = props;
  return (
    <>
      <View style={[styles.stripe, { backgroundColor: colour }]} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text bold numberOfLines={titleLines} style={styles.title}>
            {title}
          </Text>
          {dates ? (
            <Text secondary style={styles.dates}>
              {dates}
            </Text>
          ) : null}
        </View>
        <View style={styles.details}>
          <Text secondary numberOfLines={detailLines} style={styles.place}>
            {place}
            {note ? (
              <Text bold color={alarming ? colors.danger : colors.badgeText} style={styles.note}>
                {` · ${note}`}
              </Text>
            ) : null}
          </Text>
          {icon && (
            <Icon
              name={icon}
              size={CARD.smallIcon}
              color={icon === 'checkbox' ? colors.primary : colors.textSecondary}
            />
          )}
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
  selected: { borderColor: colors.primary, backgroundColor: colors.badge },
  inHand: { opacity: 0.3 },
  body: { flex: 1, flexDirection: 'row' },
  stripe: { width: BACKLOG_CARD.stripe },
  words: { flex: 1, paddingHorizontal: BACKLOG_CARD.padX, paddingVertical: BACKLOG_CARD.padY },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: BACKLOG_CARD.gap },
  title: { ...TITLE, flex: 1 },
  dates: { ...DETAIL, lineHeight: TITLE.lineHeight },
  details: { flexDirection: 'row', alignItems: 'flex-end' },
  place: { ...DETAIL, flex: 1 },
  note: DETAIL,
  side: { width: size.target, borderRadius: 0 },
});
