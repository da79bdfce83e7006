import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useActivityActions } from '@/components/activity/useActivityActions';
import { Text, View } from '@/components/ui';
import { PressTarget } from '@/components/ui/base/plain';
import { colors, space } from '@/constants/theme';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useFormat } from '@/hooks/useFormat';
import { useSetup } from '@/hooks/useProject';
import type { Lane } from '@/models/board/lanes';
import { spanBox } from '@/models/board/layout';
import { firstOpenDay } from '@/models/moves/suggestions';
import { daysOf } from '@/models/plan/weeks';
import type { Activity, Week } from '@/models/types';

import { useBoardTools } from '../BoardContext';
import { joinParts } from '@/models/text';
import type { Geometry } from '../metrics';

interface Props {
  geometry: Geometry;
  shown: ShownWeek;
  lanes: readonly Lane[];
  mayEdit(companyId: string): boolean;
  /** Shows that week by itself. */
  onWeek(week: Week): void;
}

/** From these widths a week's head has room to count its outlines, and to say that it is this week. */
const WITH_COUNT = 168;
const ROOMY = 250;

/** Above the days of the lookahead: each week's name, and the button that promises its outlines. */
export function WeekHeads({ geometry, shown, lanes, mayEdit, onWeek }: Props): ReactElement[] {
  const { t } = useBoardTools();
  const format = useFormat();
  const { project, companies } = useSetup();
  const { commitAll } = useActivityActions();
  const outlines = new Map(shown.weeks.map((week) => [week, [] as Activity[]]));
  const editable = new Set(companies.map(({ id }) => id).filter(mayEdit));
  for (const { bars } of lanes) {
    for (const { activity, parts } of bars) {
      for (const { week, card } of parts)
        if (!card && editable.has(activity.companyId)) outlines.get(week)?.push(activity);
    }
  }
  return shown.weeks.map((week) => {
    const days = daysOf(week, project);
    const first = shown.days.indexOf(days[0]);
    const box = spanBox(geometry.edges, { first, last: first + days.length - 1 });
    const start = format.day(days[0], 'd MMM');
    const isThisWeek = week === shown.thisWeek;
    const unpromised = (firstOpenDay(week, project, shown.today) && outlines.get(week)) || [];
    const commit = t('board.span.commit', { count: unpromised.length });
    return (
      <View key={week} testID="week-head" style={[styles.head, { ...box, height: geometry.weekHead }]}>
        <PressTarget
          role="button"
          aria-label={t('board.span.showWeek', { start })}
          onPress={() => onWeek(week)}
          style={[styles.part, styles.name]}
        >
          <Text variant="small" bold numberOfLines={1} color={isThisWeek ? colors.primaryText : colors.text}>
            {joinParts([start, isThisWeek && box.width >= ROOMY && t('board.week.thisWeek')])}
          </Text>
        </PressTarget>
        {unpromised.length > 0 && (
          <PressTarget
            role="button"
            aria-label={t('board.span.commitWeek', { commit, start })}
            onPress={() => void commitAll(unpromised, week)}
            style={styles.part}
          >
            <Text variant="caption" bold numberOfLines={1} color={colors.primaryText} style={styles.commit}>
              {box.width < WITH_COUNT ? t('board.select.commit') : commit}
            </Text>
          </PressTarget>
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  head: { position: 'absolute', top: 0, flexDirection: 'row', borderLeftWidth: 1, borderLeftColor: colors.gridLine },
  part: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: space.xs },
  name: { flexGrow: 1, flexShrink: 0 },
  commit: { paddingHorizontal: 5, paddingVertical: 2, borderRadius: 6, backgroundColor: colors.roundButton },
});
