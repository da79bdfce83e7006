import { useCallback, useRef, useState, useEffect } from 'react';

import { type FileFault, IMPORT_LIMITS, type Table, UnreadableFile } from '@/models/import/table';
import { type PickedFile, pickFile } from '@/services/platform/pickFile';
import { loadSheets } from '@/services/sheets/load';

export type Library = Awaited<ReturnType<typeof loadSheets>>;
export type SourceFault = FileFault | 'notLoaded' | 'notOpened';

/** A file that has been read. Pasted cells have no name. */
export interface Opened {
  name: string | null;
  tables: Table[];
  library: Library;
}

export type Step =
  | { at: 'closed' }
  | { at: 'choosing'; fault?: SourceFault }
  | { at: 'reading'; name: string | null; share: number }
  | ({ at: 'preview' } & Opened);

export interface SourceSteps {
  step: Step;
  /** Opens Import, or goes back to its first step. Like `close`, it cancels any reading. */
  start(): void;
  close(): void;
  pick(): void;
  read(source: PickedFile | string): void;
}

async function contentOf(source: PickedFile | string): Promise<Uint8Array | string | null> {
  if (typeof source === 'string') return source;
  if (source.size > IMPORT_LIMITS.megabytes * 2 ** 20) throw new UnreadableFile('tooLarge');
  return source.arrayBuffer().then(
    (buffer) => new Uint8Array(buffer),
    () => null,
  );
}

/** From choosing a file to having its sheets. */
export function useSource(): SourceSteps {
  const [step, setStep] = useState<Step>({ at: 'closed' });
  const work = useRef<AbortController>(null);
  useEffect(() => () => work.current?.abort(), []);

  const goTo = useCallback((next: Step): AbortSignal => {
    work.current?.abort();
    work.current = new AbortController();
    setStep(next);
    return work.current.signal;
  }, []);

  const read = useCallback(
    async (source: PickedFile | string): Promise<void> => {
      const name = typeof source === 'string' ? null : source.name;
      const signal = goTo({ at: 'reading', name, share: 0 });
      const show = (next: Step): void => void (signal.aborted || setStep(next));
      try {
        const [library, content] = await Promise.all([loadSheets(), contentOf(source)]);
        if (content === null || signal.aborted) return show({ at: 'choosing', fault: 'notOpened' });
        const onProgress = (share: number): void => show({ at: 'reading', name, share });
        show({ at: 'preview', name, library, tables: await library.readInBackground(content, { signal, onProgress }) });
      } catch (error) {
        show({ at: 'choosing', fault: error instanceof UnreadableFile ? error.fault : 'notLoaded' });
      }
    },
    [goTo],
  );

  return {
    step,
    read,
    start: () => goTo({ at: 'choosing' }),
    close: () => goTo({ at: 'closed' }),
    pick: () =>
      pickFile().then(
        (file) => file && read(file),
        () => goTo({ at: 'choosing', fault: 'notOpened' }),
      ),
  };
}
