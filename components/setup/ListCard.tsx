import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card, Text, View } from '@/components/ui';
import { size } from '@/constants/theme';

interface Props {
  title: string;
  /** Says what belongs here, while the list is empty. */
  hint: string;
  rows: ReactNode[];
  children: ReactNode;
}

export function ListCard({ title, hint, rows, children }: Props): ReactElement {
  // The first frame draws no more rows than fill the window.
  const drawn = useDeferredValue(Infinity, Math.ceil(useWindowDimensions().height / size.target));
  return (
    <Card role="region" aria-label={title} title={title}>
      {rows.length > 0 ? (
        <View>{rows.slice(0, drawn)}</View>
      ) : (
        <Text variant="small" secondary>
          {hint}
        </Text>
      )}
      {children}
    </Card>
  );
}
