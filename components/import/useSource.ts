import { useCallback, useRef, useState, useEffect } from 'react';

import type { Encoding } from '@/models/import/encodings';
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
  /** Reads the same file again. */
  readAs(encoding: Encoding): void;
}

export type Step =
  | { at: 'closed' }
  | { at: 'choosing'; fault?: SourceFault }
  | { at: 'reading'; name: string | null; share: number }
  | { at: 'project'; projects: Table[]; choose(project: number): void }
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
  if (source.size > IMPORT_LIMITS.scheduleMegabytes * 2 ** 20)
    throw new UnreadableFile(/\.(xer|xml)$/i.test(source.name) ? 'scheduleTooLarge' : 'tooLarge');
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
    async function readAs(source: PickedFile | string, encoding?: Encoding, project?: number): Promise<void> {
      const name = typeof source === 'string' ? null : source.name;
      const signal = goTo({ at: 'reading', name, share: 0 });
      const show = (next: Step): void => void (signal.aborted || setStep(next));
      try {
        const [library, content] = await Promise.all([loadSheets(), contentOf(source)]);
        if (content === null || signal.aborted) return show({ at: 'choosing', fault: 'notOpened' });
        const onProgress = (share: number): void => show({ at: 'reading', name, share });
        const chosen = typeof content === 'string' ? content : { bytes: content, encoding };
        const tables = await library.readInBackground(chosen, { signal, onProgress });
        const preview = (only?: number): void =>
          show({
            at: 'preview',
            name: only === undefined ? name : `${name} · ${tables[only].name}`,
            library,
            tables: only === undefined ? tables : [tables[only]],
            readAs: (other) => void readAs(source, other, only),
          });
        // One sheet looks more like a plan than another, but nothing tells a project from its baseline.
        if (tables.length > 1 && tables[0].isProject && project === undefined)
          show({ at: 'project', projects: tables, choose: preview });
        else preview(project);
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
