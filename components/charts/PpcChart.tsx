import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View as NativeView } from 'react-native';

import { Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import type { Report } from '@/models/insights/report';

import { chartShapes, KEY_SIZE, keyShapes } from './chartShapes';
import { Drawing } from './Drawing';

/** PPC and "kept as promised" by week, with their legend. */
export function PpcChart({ weeks, height }: { weeks: Report['weeks']; height: number }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const [width, setWidth] = useState(0);
  const frame = useRef<NativeView>(null);
  // `onLayout` would come a frame later.
  useLayoutEffect(() => {
    const measured = frame.current?.getBoundingClientRect?.().width;
    if (measured) setWidth(measured);
  }, []);

  return (
    <>
      <View style={styles.legend}>
        {(['ppc', 'kept'] as const).map((series) => (
          <View key={series} style={styles.key}>
            <Drawing shapes={keyShapes(series)} {...KEY_SIZE} />
            <Text variant="small">{t(`insights.series.${series}`)}</Text>
          </View>
        ))}
      </View>
      <NativeView
        ref={frame}
        accessible
        role="img"
        aria-label={t('insights.chart')}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <Drawing shapes={chartShapes(wording, weeks, width, height)} {...{ width, height }} />}
      </NativeView>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
