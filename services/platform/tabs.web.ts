import type { Tabs } from '../sync/types';

export function createTabs(channelName: string): Tabs {
  // A channel does not hear its own messages, so sending and listening share one.
  const channel = new BroadcastChannel(channelName);
  return {
    exclusive: async (name, task) => await navigator.locks.request(name, task),
    announce: (topic) => channel.postMessage(topic),
    onAnnounce(listener) {
      const hear = (event: MessageEvent<string>): void => listener(event.data);
      channel.addEventListener('message', hear);
      return () => channel.removeEventListener('message', hear);
    },
  };
}
