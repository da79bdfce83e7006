import { useEffect, useState } from 'react';

import type { PickedFile } from '@/services/platform/pickFile';

type OnDrop = (file: PickedFile) => void;

/** A screen may show several Import buttons, and an open sheet above them. The last to listen takes the file. */
const listeners: OnDrop[] = [];

/**
 * Takes a file that is dropped anywhere on the page, where a miss would make the browser leave the app.
 * True while one is held over it. `onDrop` must keep its identity.
 */
export function useFileDrop(onDrop: OnDrop | null): boolean {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    if (!onDrop) return;
    function handle(event: DragEvent): void {
      if (listeners.at(-1) !== onDrop || !event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setOver(event.type === 'dragover');
      const [file] = event.dataTransfer.files;
      if (event.type === 'drop' && file) onDrop?.(file);
    }
    const types = ['dragover', 'dragleave', 'drop'] as const;
    listeners.push(onDrop);
    for (const type of types) window.addEventListener(type, handle);
    return () => {
      listeners.splice(listeners.indexOf(onDrop), 1);
      for (const type of types) window.removeEventListener(type, handle);
    };
  }, [onDrop]);
  return isOver;
}
