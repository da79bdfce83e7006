/** What the service worker answers when a page asks it to check the app's files. */
export interface FilesReport {
  /** The version that a reload would bring. */
  version: string;
  stored: boolean;
}

/** Names both the cache of a version's files and the lock that each tab running that version holds. */
export const VERSION_PREFIX = 'weekboard/files/';
