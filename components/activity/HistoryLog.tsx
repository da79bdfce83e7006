import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Banner, Button, Loading, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { type History, useHistory } from '@/hooks/useHistory';
import { useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { initialsOf } from '@/models/text';
import type { Activity, HistoryEvent } from '@/models/types';

import { historyLines } from './historyLines';

const PAGE = 20;

export const HistoryLog = memo(function HistoryLog({ activity }: { activity: Activity }): ReactElement {
  return <HistoryEvents history={useHistory(activity)} />;
});

/** Newest first, with times in the project's zone. */
export function HistoryEvents({ history }: { history: History | null }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  const events = history?.events.filter(({ edits }) => edits.length > 0).reverse() ?? [];
  const more = Math.min(events.length - shown, PAGE);

  return (
    <View testID="history" style={styles.log}>
      <Text variant="heading">{t('activity.history.title')}</Text>
      {!history && <Loading />}
      {events.slice(0, shown).map((event, index) => (
        <Entry key={events.length - index} event={event} />
      ))}
      {more > 0 && (
        <Button
          variant="plain"
          label={t('activity.history.showAll', { count: more })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      {history?.whole === false && (
        <Banner tone="info" icon="cloud-offline-outline" message={t('activity.history.partial')} />
      )}
    </View>
  );
}

const Entry = memo(function Entry({ event }: { event: HistoryEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFieldText();
  const { timeZone } = useSetup().project;
  const author = text.value('ownerId', event.by);
  return (
    <View style={styles.entry}>
      <View aria-hidden style={styles.initials}>
        <Text variant="caption" bold color={colors.badgeText}>
          {initialsOf(author)}
        </Text>
      </View>
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="small" bold>
            {author}
          </Text>
          <Text variant="caption" color={colors.textMuted}>
            {format.instant(event.at, timeZone)}
          </Text>
          {event.undone && <Badge tone="neutral" icon="arrow-undo-outline" label={t('activity.history.undone')} />}
          {event.seq === null && <Badge icon="cloud-upload-outline" label={t('board.card.pending')} />}
        </View>
        {historyLines(t, text, event).map((line, index) => (
          <View key={index} style={styles.line}>
            <Text selectable variant="small" secondary style={[styles.sentence, event.undone && styles.undone]}>
              {line.text}
            </Text>
            {line.warning ? <Badge tone="warning" icon="git-compare-outline" label={line.warning} /> : null}
          </View>
        ))}
        {event.arrivedAt !== null && (
          <Text variant="caption" color={colors.textMuted}>
            {t('activity.history.arrived', { at: format.instant(event.arrivedAt, timeZone) })}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  log: { gap: space.md, marginTop: space.sm, paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.border },
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  initials: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.badge,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  undone: { textDecorationLine: 'line-through' },
  sentence: { flexShrink: 1 },
});
