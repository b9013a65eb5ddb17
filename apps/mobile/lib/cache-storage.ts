import AsyncStorage from '@react-native-async-storage/async-storage';

export const CACHE_PREFIX = 'cache';

/** In characters. The cache shares about 5 million with the unsent drafts, and must never crowd them out. */
const CACHE_BUDGET = 1_500_000;

async function cacheKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
}

/** Erases every user's cached figures, and nothing else. */
export async function eraseCache(): Promise<void> {
  await Promise.all((await cacheKeys()).map((key) => AsyncStorage.removeItem(key)));
}

/** Device storage for cached replies. Past its budget, the one written longest ago goes first. */
export class CacheStorage {
  private readonly sizes = new Map<string, number>();

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.sizes.delete(key);
    this.sizes.set(key, value.length);
    await Promise.all([AsyncStorage.setItem(key, value), ...this.keysOverBudget().map((old) => this.removeItem(old))]);
  }

  removeItem(key: string): Promise<void> {
    this.sizes.delete(key);
    return AsyncStorage.removeItem(key);
  }

  async entries(): Promise<[string, string][]> {
    const stored = await AsyncStorage.multiGet(await cacheKeys());
    const entries = stored.map(([key, value]): [string, string] => [key, value ?? '']);
    for (const [key, value] of entries) this.sizes.set(key, value.length);
    return entries;
  }

  private keysOverBudget(): string[] {
    let used = 0;
    return [...this.sizes].reverse().flatMap(([key, size]) => ((used += size) > CACHE_BUDGET ? [key] : []));
  }
}
