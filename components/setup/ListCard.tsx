import type { ReactElement, ReactNode } from 'react';

import { Card, Text, View } from '@/components/ui';

interface Props {
  title: string;
  /** Says what belongs here, while the list is empty. */
  hint: string;
  rows: ReactNode[];
  children: ReactNode;
}

export function ListCard({ title, hint, rows, children }: Props): ReactElement {
  return (
    <Card role="region" aria-label={title} title={title}>
      {rows.length > 0 ? (
        <View>{rows}</View>
      ) : (
        <Text variant="small" secondary>
          {hint}
        </Text>
      )}
      {children}
    </Card>
  );
}
