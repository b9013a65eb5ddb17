import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { DraftQueue } from '@/lib/draft-queue/queue';
import { TypedForms } from '@/lib/draft-queue/typed-forms';
import { Uploader } from '@/lib/draft-queue/uploader';
import { serverNow } from './device';

/** A user's work that the server does not have yet. It outlives their session and their cache. */
export interface Drafts {
  queue: DraftQueue;
  uploader: Uploader;
  typed: TypedForms;
}

const opened = new Map<string, Drafts>();

export function draftsOf(userId: string): Drafts {
  let drafts = opened.get(userId);
  if (!drafts) {
    const queue = new DraftQueue({ userId, disk: AsyncStorage, newId: randomUUID, now: serverNow });
    drafts = { queue, uploader: new Uploader(queue), typed: new TypedForms(AsyncStorage, userId) };
    opened.set(userId, drafts);
    void drafts.typed.load();
  }
  return drafts;
}

/** For an account that has been deleted: nobody could ever send these. */
export async function eraseDrafts(userId: string): Promise<void> {
  const { queue, typed } = draftsOf(userId);
  await Promise.all([queue.erase(), typed.erase()]);
}
