import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MarkButtons } from '@/components/activity/MarkButtons';
import { replannedText } from '@/components/activity/moveText';
import { PromiseNotes } from '@/components/activity/PromiseNotes';
import { standingLook } from '@/components/activity/standingLook';
import { joinParts } from '@/models/text';
import { Badge, Icon, Text, Touchable, View } from '@/components/ui';
import { reasonText, someNames } from '@/components/waiting/wording';
import { colors, radius, shadow, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useProjectState, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { type Commitment, missReasonOf } from '@/models/plan/promises';
import { companyOf, locationPath, memberOf } from '@/models/plan/setup';
import { openConstraintsOf } from '@/models/waiting/constraints';

interface Props extends Commitment {
  /** Called as one of the row's buttons is pressed. Without it the row has no buttons. */
  onMark?: (commitment: Commitment) => void;
  /** For Insights: also says that it slipped or was added after. */
  tellsSlips?: boolean;
}

/** One promise in a list. Takes the commitment's parts as props, so an edit redraws only its own row. */
export const CommitmentRow = memo(function CommitmentRow({ onMark, tellsSlips, ...commitment }: Props): ReactElement {
  const { activity, promise } = commitment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const setup = useSetup();
  const wide = useIsWide();
  const today = useProjectState((state) => state.today);
  const pending = useProjectState((state) => state.pendingIds.has(activity.id));
  const look = standingLook(t, commitment, today);
  const company = companyOf(setup, promise.companyId);
  const reason = missReasonOf(promise);
  const awaited = promise.outcome || reason ? [] : openConstraintsOf(activity, setup).map(({ name }) => name);

  return (
    <View testID="commitment" style={[styles.row, { backgroundColor: look.fill }, look.warning ? styles.late : null]}>
      <View style={[styles.stripe, { backgroundColor: company?.colour }]} />
      <View style={[styles.body, wide && styles.beside]}>
        <Touchable
          onPress={() => navigation.navigate('Activity', { activityId: activity.id, week: promise.week })}
          style={[styles.words, wide && styles.fill]}
        >
          <View style={styles.head}>
            <Icon name={look.icon} color={look.mark} label={look.label} />
            <Text bold style={styles.title}>
              {activity.title}
            </Text>
            {pending && (
              <Icon
                name="cloud-upload-outline"
                size={18}
                color={colors.textSecondary}
                label={t('board.card.pending')}
              />
            )}
          </View>
          <View style={styles.when}>
            <Text variant="small" secondary style={styles.title}>
              {joinParts([format.days(promise.days), locationPath(setup, promise.locationId)])}
            </Text>
            {look.warning ? (
              <Badge tone="danger" icon="alert-circle" label={look.warning} style={styles.warning} />
            ) : null}
          </View>
          <Text variant="small" secondary>
            {joinParts([company?.name, memberOf(setup, promise.ownerId)?.displayName, replannedText(t, commitment)])}
          </Text>
          <PromiseNotes {...{ commitment, tellsSlips }} />
          {awaited.length > 0 && (
            <View style={styles.head}>
              <Icon name="flag" size={14} color={colors.danger} label={t('waiting.title')} />
              <Text variant="small" bold color={colors.danger} style={styles.title}>
                {someNames(t, awaited)}
              </Text>
            </View>
          )}
          {reason && (
            <Text variant="small" numberOfLines={3}>
              <Text variant="small" bold color={look.mark}>
                {reasonText(t, setup, reason)}
              </Text>
              {reason.note ? ` · ${reason.note}` : ''}
            </Text>
          )}
        </Touchable>
        {onMark && (
          <MarkButtons
            nameEach
            commitment={commitment}
            run={(action) => {
              onMark(commitment);
              return action();
            }}
            style={wide && styles.buttons}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: space.sm, borderRadius: radius.md, overflow: 'hidden', ...shadow },
  late: { boxShadow: `0 0 0 2px ${colors.danger}` },
  stripe: { width: 6 },
  body: { flex: 1, gap: space.sm, padding: space.md },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  fill: { flex: 1 },
  words: { gap: 2 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  when: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  warning: { paddingVertical: 1 },
  title: { flexShrink: 1 },
  buttons: { width: 360 },
});
