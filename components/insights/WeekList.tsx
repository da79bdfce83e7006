import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatKept, ppcBasis } from '@/components/insights/ppcWording';
import { Button, Text, Touchable, View } from '@/components/ui';
import { colors, radius, space, tones } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useWording } from '@/hooks/useWording';
import type { Report } from '@/models/insights/report';
import { formatPpc } from '@/models/ppc/ppc';

import { weekDates } from './insightsWording';

const FIRST_SHOWN = 12;
const SHOWN_BY_TAP = 52;

/** The chart's figures with their basis, latest first. A week opens on the board. */
export function WeekList({ weeks }: { weeks: Report['weeks'] }): ReactElement {
  const wording = useWording();
  const { t, thisWeek } = wording;
  const navigation = useNavigation();
  const wide = useIsWide();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const latest = weeks.slice(-shown).reverse();
  return (
    <>
      <View style={styles.list}>
        {latest.map(({ week, ...tally }) => (
          <Touchable
            key={week}
            testID="ppc-week"
            onPress={() => navigation.navigate('Board', { week })}
            style={[styles.week, wide ? styles.tile : styles.line]}
          >
            <View style={styles.words}>
              <Text variant="small" bold>
                {weekDates(wording, week) + (week === thisWeek ? ` · ${t('insights.soFar')}` : '')}
              </Text>
              <Text variant="caption" secondary>
                {ppcBasis(t, tally)}
              </Text>
            </View>
            <View style={styles.figures}>
              <Text bold color={colors.badgeText}>
                {formatPpc(tally)}
              </Text>
              {tally.keptAsPromised !== null && (
                <Text variant="caption" color={tones.warning.mark}>
                  {t('insights.keptShort', { share: formatKept(tally) })}
                </Text>
              )}
            </View>
          </Touchable>
        ))}
      </View>
      {weeks.length > shown && (
        <Button variant="plain" label={t('insights.earlierWeeks')} onPress={() => setShown(shown + SHOWN_BY_TAP)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  week: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceAlt,
  },
  line: { width: '100%' },
  tile: { flexBasis: 320, flexGrow: 1 },
  words: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
