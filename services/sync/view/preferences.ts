import * as validators from '@/models/generated/validators';
import { parseStored, serialise, unlessMalformed } from '../../storage/format';
import { keysUnder } from '../../storage/keys';
import type { ScopedStorage } from '../../storage/scopedStorage';

/** One project's choices on this device, a key each so that tabs do not overwrite each other's. */
export class Preferences {
  values: Readonly<Record<string, unknown>> = {};
  private isLoaded = false;
  private writes: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: ScopedStorage,
    private readonly folder: string,
  ) {}

  async loadOnce(listing: readonly string[]): Promise<void> {
    if (this.isLoaded) return;
    const keys = keysUnder(listing, this.folder);
    const stored = (await this.storage.read(keys)).map((text, index) => [
      keys[index].slice(this.folder.length),
      unlessMalformed(() => parseStored(text, validators.storedPreference))?.value,
    ]);
    this.values = { ...Object.fromEntries(stored), ...this.values };
    this.isLoaded = true;
  }

  set(name: string, value: unknown): void {
    this.values = { ...this.values, [name]: value };
    this.writes = this.writes.then(() => this.storage.writeIfRoom(this.folder + name, serialise({ value })));
  }
}
