import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { REASON_ICONS } from '@/components/activity/reasonIcons';
import { Card, Icon, Text, Touchable, View, type ViewProps } from '@/components/ui';
import { colors, space, tones } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import type { Cause } from '@/models/insights/report';

import { Bar } from './Bar';
import { CauseSheet } from './CauseSheet';
import { type CauseKind, causeName, causeShares, firstOf } from './insightsWording';

const LOOK = {
  misses: { color: colors.danger, testID: 'reason-bar' },
  slips: { color: tones.warning.mark, testID: 'slip-bar' },
};
const NAMES_UNDER_BAR = 2;

interface Props extends Pick<ViewProps, 'style'> {
  kind: CauseKind;
  causes: Cause[];
}

/** Commonest first, each with who and where is mostly behind it. A bar opens the rest, and its promises. */
export function ReasonBars({ kind, causes, style }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const [openCategory, setOpenCategory] = useState<Cause['category']>();
  const opened = causes.find(({ category }) => category === openCategory);
  // Once its last promise is gone, the sheet must not open by itself on the next one.
  if (openCategory !== undefined && !opened) setOpenCategory(undefined);

  const counted = (cause: Cause): string => `${causeName(wording, kind, cause)} (${cause.commitments.length})`;

  return (
    <Card title={t(`insights.${kind}.title`)} style={style}>
      <View>
        {causes.map((cause) => {
          const { category, commitments } = cause;
          const { companies, locations } = causeShares(wording, cause);
          return (
            <Touchable
              key={category ?? 'none'}
              testID={LOOK[kind].testID}
              aria-label={counted(cause)}
              onPress={() => setOpenCategory(category)}
              style={styles.row}
            >
              <Icon name={category ? REASON_ICONS[category] : 'help-circle-outline'} size={24} />
              <View style={styles.figure}>
                <View style={styles.words}>
                  <Text variant="small" bold style={styles.name}>
                    {causeName(wording, kind, cause)}
                  </Text>
                  <Text variant="small" bold>
                    {commitments.length}
                  </Text>
                </View>
                <Bar
                  share={commitments.length / causes[0].commitments.length}
                  color={category ? LOOK[kind].color : colors.textMuted}
                />
                <Text variant="caption" secondary>
                  {[companies, locations].map((names) => firstOf(wording, names, NAMES_UNDER_BAR)).join('\n')}
                </Text>
              </View>
              <Icon name="chevron-forward" size={16} color={colors.textMuted} />
            </Touchable>
          );
        })}
      </View>
      <Text variant="small" secondary>
        {t(causes.length > 0 ? `insights.${kind}.hint` : `insights.${kind}.none`)}
      </Text>
      {opened && (
        <CauseSheet
          title={t(`insights.${kind}.sheet`, { reason: counted(opened) })}
          cause={opened}
          onClose={() => setOpenCategory(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  figure: { flex: 1, gap: 3 },
  words: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
});
