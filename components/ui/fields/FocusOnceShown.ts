import { createContext, type RefObject, useContext, useEffect } from 'react';

/** True once the sheet around it holds the browser's focus. */
export const SheetIsShown = createContext(false);

/** A browser's `autoFocus` comes too early for a sheet that opens over another, which takes the focus back. */
export function FocusOnceShown({ field }: { field: RefObject<{ focus(): void } | null> }): null {
  const isShown = useContext(SheetIsShown);
  useEffect(() => {
    if (isShown) field.current?.focus();
  }, [isShown, field]);
  return null;
}
