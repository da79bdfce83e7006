import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Text, View } from '@/components/ui';
import { radius, size, space, tones } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { formatPpc, type Tally } from '@/models/ppc/ppc';

import { basisParts } from './ppcWording';

interface Props {
  /** Null while the week is still being read: then no figure shows, not even a dash. */
  tally: Tally | null;
  /** The week has not ended, so the figure is "so far". */
  running?: boolean;
  filtered?: boolean;
  /** In place of "PPC". */
  name?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** A PPC with its basis. */
export function PpcSummary(props: Props): ReactElement {
  const { tally, running, filtered, name, testID = 'ppc', style } = props;
  const { t } = useTranslation();
  const named = name ?? t(running ? 'board.ppc.soFar' : 'board.ppc.name');
  const heading = filtered ? t('board.ppc.filtered', { name: named }) : named;
  const basis = tally ? basisParts(t, tally).join(' · ') || t('board.ppc.nothing') : t('common.loading');
  return <Figure value={tally && formatPpc(tally)} lines={[heading, basis]} {...{ testID, style }} />;
}

interface FigureProps extends Pick<Props, 'testID' | 'style'> {
  value: string | null;
  lines: string[];
  /** A tone other than PPC's blue. */
  look?: { fill: string; mark: string };
}

/** A large figure beside a few small lines. */
export function Figure({ value, lines, look = tones.info, testID, style }: FigureProps): ReactElement {
  return (
    <View accessible testID={testID} style={[styles.summary, { backgroundColor: look.fill }, style]}>
      {value && (
        <Text variant="title" role={undefined} color={look.mark}>
          {value}
        </Text>
      )}
      <View style={styles.words}>
        {lines.map((line) => (
          <Text key={line} variant="caption" color={look.mark}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  words: { flexShrink: 1, paddingVertical: 1 },
});
