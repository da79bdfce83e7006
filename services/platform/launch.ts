import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Whether the app has what it needs at this address. */
export const canRunHere = (): boolean => true;

export const beginLaunch = (): void => void preventAutoHideAsync();

export const finishLaunch = (): void => hide();

export function announceLanguage(_language: string): void {}
