import { createStore, type StoreApi } from 'zustand/vanilla';

/** On iOS the app's sheets lie over the system's picker and share sheet, so they step aside while one is open. */
export const systemSheet: StoreApi<{ isOpen: boolean }> = createStore(() => ({ isOpen: false as boolean }));

export const noteSystemSheetClosed = (): void => systemSheet.setState({ isOpen: false });

/** `show` settles when the user has closed the sheet. */
export function showSystemSheet<Result>(show: () => Promise<Result>): Promise<Result> {
  systemSheet.setState({ isOpen: true });
  return show().finally(noteSystemSheetClosed);
}
