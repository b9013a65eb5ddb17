import type * as z from 'zod';

/** The part of AsyncStorage that unsent work needs. */
export interface Disk {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One user's items of one kind, each under a key of its own, so that a write or a fault touches no other. */
export class Shelf<Item extends { id: string }> {
  private readonly disk: Disk;
  private readonly prefix: string;
  private readonly schema: z.ZodType<Item>;

  constructor(disk: Disk, prefix: string, schema: z.ZodType<Item>) {
    this.disk = disk;
    this.prefix = prefix;
    this.schema = schema;
  }

  /** What cannot be read is counted and left on the disk, since a later release may have written it. */
  async read(): Promise<{ items: Item[]; unreadable: number }> {
    const stored = await this.disk.multiGet(await this.keys());
    const items = stored.flatMap(([, text]) => this.parse(text) ?? []);
    return { items, unreadable: stored.length - items.length };
  }

  put(item: Item): Promise<void> {
    return this.disk.setItem(this.prefix + item.id, JSON.stringify(item));
  }

  remove(id: string): Promise<void> {
    return this.disk.removeItem(this.prefix + id);
  }

  async erase(): Promise<void> {
    await Promise.all((await this.keys()).map((key) => this.disk.removeItem(key)));
  }

  private async keys(): Promise<string[]> {
    return (await this.disk.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }

  private parse(text: string | null): Item | undefined {
    try {
      return this.schema.parse(JSON.parse(text ?? ''));
    } catch {
      return undefined;
    }
  }
}
