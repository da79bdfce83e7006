import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

const STEP = 30;

interface Props<Item> {
  items: readonly Item[];
  draw: (item: Item) => ReactElement;
}

/** Draws the first few, and more on request: a week without signal can queue a thousand changes. */
export function ShortList<Item>({ items, draw }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(STEP);
  return (
    <>
      {items.slice(0, shown).map(draw)}
      {items.length > shown && (
        <Button
          variant="plain"
          label={t('sync.queue.showMore', { count: items.length - shown })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
