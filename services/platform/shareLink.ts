import { Share } from 'react-native';

import { showSystemSheet } from './systemSheet';

export const LINK_GOES_TO: 'shareSheet' | 'clipboard' = 'shareSheet';

/** `text` says what the link is for. Android shares only a message, so the link goes inside it. */
export async function shareLink(url: string, text: string): Promise<void> {
  await showSystemSheet(() => Share.share({ message: `${text}\n${url}` }));
}
