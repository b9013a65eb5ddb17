import { ApiError } from '../api-error';
import { deliver, type Outcome, type Send } from './deliver';
import { dayKeyOf, isPending, type QueuedAction, type Refusal } from './formats';
import type { DraftQueue } from './queue';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

export const SAVE_REFUSED: Refusal = {
  code: 'save_refused',
  message: 'The figures were not saved, so the day was not submitted.',
  serverCopy: null,
};

export interface UploadLink {
  send: Send;
  /** Called before the action leaves the queue, so that the server's copy can take its place on screen. */
  onOutcome: (action: QueuedAction, outcome: Outcome) => void;
  /** Called once after a run, with the companies that had an outcome. */
  onRest: (companyIds: string[]) => void;
}

/** Sends a queue's pending actions one at a time, each day's in order. */
export class Uploader {
  private readonly queue: DraftQueue;
  private link: UploadLink | null = null;
  private running: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failuresInARow = 0;
  /** Days whose last try failed. Others go first, so that one that the server trips over holds none up. */
  private readonly stalled = new Set<string>();

  constructor(queue: DraftQueue) {
    this.queue = queue;
  }

  /** Uploads until the function that it returns is called. */
  start(link: UploadLink): () => void {
    this.link = link;
    void this.run();
    return () => {
      this.link = null;
      clearTimeout(this.retryTimer);
    };
  }

  /** Tries now. It resolves once nothing is pending or a try has failed, and never rejects. */
  run(): Promise<void> {
    this.running ??= this.sendAll();
    return this.running;
  }

  private async sendAll(): Promise<void> {
    clearTimeout(this.retryTimer);
    const companyIds = new Set<string>();
    try {
      await this.queue.load();
      for (let action = this.next(); action && this.link; action = this.next()) {
        await this.sendOne(action, this.link);
        companyIds.add(action.company.id);
      }
    } catch (error) {
      const signedOut = error instanceof ApiError && error.status === 401;
      if (this.link && !signedOut) this.retryLater();
    }
    this.running = null;
    if (companyIds.size > 0) this.link?.onRest([...companyIds]);
  }

  private next(): QueuedAction | undefined {
    const pending = this.queue.actions.filter(isPending);
    const fresh = pending.find((action) => !this.stalled.has(dayKeyOf(action)));
    if (!fresh) this.stalled.clear();
    return fresh ?? pending[0];
  }

  private async sendOne(action: QueuedAction, link: UploadLink): Promise<void> {
    // It would mark figures as ready that its author never saw. A later save or delete stands on its own, and goes on.
    if (action.kind === 'submit' && this.followsRefusal(action)) return this.queue.park(action.id, SAVE_REFUSED);

    this.stalled.add(dayKeyOf(action));
    const outcome = await deliver(action, link.send);
    this.link?.onOutcome(action, outcome);
    await (outcome.refusal
      ? this.queue.park(action.id, outcome.refusal)
      : this.queue.complete(action, outcome.version));
    this.stalled.delete(dayKeyOf(action));
    this.failuresInARow = 0;
  }

  private followsRefusal({ base }: QueuedAction): boolean {
    return this.queue.actions.some((earlier) => earlier.id === base.after && !isPending(earlier));
  }

  private retryLater(): void {
    const wait = Math.min(FIRST_WAIT_MS * 2 ** this.failuresInARow++, LONGEST_WAIT_MS);
    this.retryTimer = setTimeout(() => void this.run(), wait);
  }
}
