import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { View as NativeView } from 'react-native';

import { useWording } from '@/hooks/useWording';
import type { Report } from '@/models/insights/report';

import { chartShapes } from './chartShapes';
import { Drawing } from './Drawing';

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
  );
}
