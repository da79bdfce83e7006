import { type ReactElement, useState } from 'react';

import { REASON_ICONS } from '@/components/activity/reasonIcons';
import { Card, Text, View, type ViewProps } from '@/components/ui';
import { colors, tones } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import type { Cause } from '@/models/insights/report';

import { CauseSheet } from './CauseSheet';
import { type CauseKind, causeName, causeShares, firstOf } from './insightsWording';
import { RankedBar } from './RankedBar';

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
            <RankedBar
              key={category ?? 'none'}
              testID={LOOK[kind].testID}
              name={causeName(wording, kind, cause)}
              count={commitments.length}
              most={causes[0].commitments.length}
              icon={category ? REASON_ICONS[category] : 'help-circle-outline'}
              color={category ? LOOK[kind].color : colors.textMuted}
              caption={[companies, locations].map((names) => firstOf(wording, names, NAMES_UNDER_BAR)).join('\n')}
              onPress={() => setOpenCategory(category)}
            />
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
