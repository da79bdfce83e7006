/** A crew opens a project within minutes of being invited, and a slow link takes about as long to read it. */
const KEEP_MS = 120_000;
const MOST_KEPT = 4;

export interface Download {
  /** How many chunks or activities it has. */
  count: number;
  lines(): AsyncIterable<Buffer>;
}

/** Each line is made once, when the first reader asks for it. */
function shareLines(source: AsyncIterator<string>, onFailure: () => void): Download['lines'] {
  const made: Promise<Buffer | undefined>[] = [];
  const next = (): Promise<Buffer | undefined> =>
    source.next().then(({ done, value }) => (done ? undefined : Buffer.from(value)));
  return async function* () {
    try {
      for (let index = 0, line; (line = await (made[index] ??= next())); index++) yield line;
    } catch (error) {
      onFailure();
      throw error;
    }
  };
}

/**
 * Lets devices that download the same plan share the work. A key names a cursor, and the plan at a cursor never
 * changes, so an entry cannot go stale. The caller checks each reader's rights.
 */
export class SharedDownloads {
  private readonly downloads = new Map<string, Promise<Download>>();

  get(key: string, prepare: () => Promise<{ count: number; lines: AsyncIterator<string> }>): Promise<Download> {
    const known = this.downloads.get(key);
    if (known) return known;
    const forget = (): void => void this.downloads.delete(key);
    const download = prepare().then(({ count, lines }) => ({ count, lines: shareLines(lines, forget) }));
    download.catch(forget);
    if (this.downloads.size >= MOST_KEPT) this.downloads.delete([...this.downloads.keys()][0]);
    this.downloads.set(key, download);
    setTimeout(forget, KEEP_MS).unref();
    return download;
  }
}
