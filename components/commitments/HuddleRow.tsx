import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MarkButtons } from '@/components/activity/MarkButtons';
import { standingLook } from '@/components/activity/standingLook';
import { joinParts } from '@/models/text';
import { Icon, Text, Touchable, View } from '@/components/ui';
import { reasonText, someNames } from '@/components/waiting/wording';
import { colors, radius, shadow, space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useProjectState } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import { locationPath } from '@/models/plan/setup';
import { type Commitment, missReasonOf, standingOf } from '@/models/plan/promises';
import { openConstraintsOf } from '@/models/waiting/constraints';

interface Props extends Commitment {
  /** Called as one of the row's buttons is pressed. */
  onMark: (commitment: Commitment) => void;
}

/** A promise in two lines, so that the whole site fits a phone: what, then where and what is wrong with it. */
export const HuddleRow = memo(function HuddleRow({ onMark, ...commitment }: Props): ReactElement {
  const { activity, promise } = commitment;
  const { t, format, setup, thisWeek } = useWording();
  const navigation = useNavigation();
  const wide = useIsWide();
  const today = useProjectState((state) => state.today);
  const pending = useProjectState((state) => state.pendingIds.has(activity.id));
  const look = standingLook(t, commitment, today);

  // The buttons mark this card, so the row says which days those are, and where the earlier ones are marked.
  const unmarked = activity.promises.find((each) => each !== promise && standingOf(each, thisWeek) === 'unmarked');

  function trouble(): string | undefined {
    const reason = missReasonOf(promise);
    if (reason) return reasonText(t, setup, reason);
    if (look.warning) return look.warning;
    const awaited = promise.outcome ? [] : openConstraintsOf(activity, setup).map(({ name }) => name);
    if (awaited.length > 0) return someNames(t, awaited);
    return unmarked && t('commitments.openToMark', { days: format.days(unmarked.days) });
  }
  const wrong = trouble();

  return (
    <View testID="commitment" style={[styles.row, { backgroundColor: look.fill }]}>
      <Icon name={look.icon} color={look.mark} label={look.label} />
      <Touchable
        onPress={() => navigation.navigate('Activity', { activityId: activity.id, week: promise.week })}
        style={styles.words}
      >
        <Text variant={wide ? 'body' : 'small'} bold numberOfLines={2}>
          {activity.title}
        </Text>
        <Text variant={wide ? 'small' : 'caption'} secondary numberOfLines={2}>
          {joinParts([
            locationPath(setup, promise.locationId),
            (wide || unmarked || promise.week !== thisWeek) && format.days(promise.days),
          ])}
          {wrong && (
            <Text variant={wide ? 'small' : 'caption'} bold color={colors.danger}>
              {` · ${wrong}`}
            </Text>
          )}
        </Text>
      </Touchable>
      {pending && (
        <Icon name="cloud-upload-outline" size={18} color={colors.textSecondary} label={t('board.card.pending')} />
      )}
      <MarkButtons
        nameEach
        compact={!wide}
        commitment={commitment}
        run={(action) => {
          onMark(commitment);
          return action();
        }}
        style={wide && styles.buttons}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 54,
    marginBottom: space.xs,
    padding: 3,
    paddingLeft: space.sm,
    borderRadius: radius.sm,
    ...shadow,
  },
  words: { flex: 1, justifyContent: 'center' },
  buttons: { width: 360 },
});
