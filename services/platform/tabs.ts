import { createTurns } from '@/models/turns';
import type { Tabs } from '../sync/types';

/** A phone runs one copy of the app: its tasks take turns, and there is nobody else to tell. */
export function createTabs(_channelName: string): Tabs {
  return {
    exclusive: createTurns(),
    announce() {},
    onAnnounce: () => () => {},
  };
}
