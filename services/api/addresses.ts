import { splitInviteLink } from '@/models/account';

export interface InviteLink {
  code: string;
  /** Null for a link within the app. */
  server: string | null;
}

/** A browser never sends the fragment, so no proxy can log the code. */
export const joinPath = (code: string): string => `/app/join#${encodeURIComponent(code)}`;

/** The origin of an address as people type or paste it; https unless it says otherwise. Null when it is no address. */
export function parseServer(text: string): string | null {
  const typed = text.trim();
  try {
    const url = new URL(/^[a-z][a-z\d+.-]*:\/\//i.test(typed) ? typed : `https://${typed}`);
    return /^https?:$/.test(url.protocol) && !url.username && !/\s/.test(typed) ? url.origin : null;
  } catch {
    return null;
  }
}

export function findInviteLink(text: string): InviteLink | null {
  const link = splitInviteLink(text);
  return link && { code: link.code, server: link.address.startsWith('weekboard:') ? null : parseServer(link.address) };
}
