import { createStore, type StoreApi } from 'zustand/vanilla';

/** `stored`: every file that the app needs to start with no signal is on this device. */
export const appFiles: StoreApi<{ stored: boolean }> = createStore(() => ({ stored: true }));

/** A phone's app is updated from where it was installed. */
export const CAN_UPDATE_ITSELF: boolean = false;

/** Fetches a new version if there is one. The app takes it once the user pauses. Never rejects. */
export async function lookForUpdate(): Promise<void> {}

/** Looks for a new version, then starts the app again without waiting for a pause. */
export async function updateNow(): Promise<void> {}

/** Stores the app's files and keeps them current, for as long as the app runs. */
export function keepUpToDate(_isDragging: () => boolean): void {}
