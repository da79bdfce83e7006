/** A device's storage. With a capacity it refuses writes as Android's does, and it never reads back a value over 2 MB. */
export class Disk {
  readonly values = new Map<string, string>();
  capacity = Infinity;
  failingReads = 0;

  get used() {
    let bytes = 0;
    for (const [key, value] of this.values) bytes += key.length + Buffer.byteLength(value);
    return bytes;
  }

  keys(part = '') {
    return [...this.values.keys()].filter((key) => key.includes(part));
  }

  read<Result>(read: () => Result) {
    if (this.failingReads === 0) return read();
    this.failingReads--;
    throw new Error('I/O error');
  }

  get(key: string) {
    const value = this.values.get(key) ?? null;
    if (value && value.length > 600_000 && Buffer.byteLength(value) > 2 * 1024 * 1024) throw new Error('Row too big');
    return value;
  }

  set(key: string, value: string) {
    if (this.capacity < Infinity) {
      const old = this.values.get(key);
      const growth = Buffer.byteLength(value) + (old === undefined ? key.length : -Buffer.byteLength(old));
      if (growth > 0 && this.used + growth > this.capacity) throw new Error('database or disk is full');
    }
    this.values.set(key, value);
  }
}
