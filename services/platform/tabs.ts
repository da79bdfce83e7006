import type { Tabs } from '../sync/types';

/** A phone runs one copy of the app: its tasks take turns, and there is nobody else to tell. */
export function createTabs(_channelName: string): Tabs {
  const lastInLine = new Map<string, Promise<unknown>>();
  return {
    exclusive(name, task) {
      const result = (lastInLine.get(name) ?? Promise.resolve()).then(task);
      lastInLine.set(
        name,
        result.catch(() => {}),
      );
      return result;
    },
    announce() {},
    onAnnounce: () => () => {},
  };
}
