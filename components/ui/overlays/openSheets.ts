import { useEffect, useId } from 'react';
import { create } from 'zustand';

interface OpenSheet {
  id: string;
  /** Null for a sheet with an address of its own, which Back closes by leaving that address. */
  onBack: (() => void) | null;
}

const useOpenSheets = create<OpenSheet[]>(() => []);

export const topSheet = (): OpenSheet | undefined => useOpenSheets.getState().at(-1);

export const onSheetOpened = (listener: () => void): (() => void) =>
  useOpenSheets.subscribe((open, before) => open.length > before.length && listener());

/** Lists the caller among the open sheets, and says whether a later one lies over it. */
export function useOpenSheet(onBack: OpenSheet['onBack']): { covered: boolean } {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState((open) => [...open, { id, onBack }], true);
    return () => useOpenSheets.setState((open) => open.filter((each) => each.id !== id), true);
  }, [id, onBack]);
  return { covered: useOpenSheets((open) => open.some((each) => each.id === id) && open.at(-1)?.id !== id) };
}
