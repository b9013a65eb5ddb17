import { createStore } from 'zustand/vanilla';
import { dayKeyOf, isPending, queuedActionSchema, type Base, type QueuedAction, type Refusal } from './formats';
import { Shelf, type Disk } from './shelf';

export interface QueueState {
  loaded: boolean;
  /** In the order that they were made. */
  actions: QueuedAction[];
  unreadable: number;
}

export interface DayEdit extends Pick<QueuedAction, 'company' | 'date' | 'figures' | 'base'> {
  /** Each builds on the one before: a save, and then a submit of it. */
  kinds: QueuedAction['kind'][];
}

export interface QueueParts {
  userId: string;
  disk: Disk;
  newId: () => string;
  /** By the server's clock. */
  now: () => number;
}

/** One user's unsent saves, submits and deletes. Each change reaches the disk before it shows in `state`. */
export class DraftQueue {
  readonly state = createStore<QueueState>(() => ({ loaded: false, actions: [], unreadable: 0 }));
  private readonly parts: QueueParts;
  private readonly shelf: Shelf<QueuedAction>;
  /** For an editor that was opened on an action which has been applied since. */
  private readonly versionsMade = new Map<string, number>();
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(parts: QueueParts) {
    this.parts = parts;
    this.shelf = new Shelf(parts.disk, `unsent/${parts.userId}/`, queuedActionSchema);
  }

  get actions(): QueuedAction[] {
    return this.state.getState().actions;
  }

  load(): Promise<void> {
    return this.change(async () => undefined);
  }

  /**
   * Gives the base for whatever follows. If the disk refuses, this rejects and none of the edit is queued.
   * `onQueued` runs in the same tick as the change of `state`, so that React draws what both do in one pass.
   */
  add({ kinds, company, base: seen, ...day }: DayEdit, onQueued?: () => void): Promise<Base> {
    const { id, name, currency, timeZone } = company;
    const editedAt = new Date(this.parts.now()).toISOString();
    const shared = { format: 1 as const, company: { id, name, currency, timeZone }, ...day, editedAt, refusal: null };
    return this.change(async () => {
      const firstOrder = (this.actions.at(-1)?.order ?? 0) + 1;
      let base = this.resolve(seen);
      const added = kinds.map((kind, index): QueuedAction => {
        const action = { ...shared, id: this.parts.newId(), order: firstOrder + index, kind, base };
        base = { version: base.version, after: action.id };
        return action;
      });
      await this.putAllOrNone(added);
      this.state.setState({ actions: [...this.actions, ...added] });
      onQueued?.();
      return base;
    });
  }

  /** Swaps an own action that has been applied for the version that it made. */
  resolve(base: Base): Base {
    const version = base.after === null ? undefined : this.versionsMade.get(base.after);
    return version === undefined ? base : { version, after: null };
  }

  /** Takes an applied action out, and bases the day's later ones on the version that it made, if that is known. */
  complete(done: QueuedAction, version: number | undefined): Promise<void> {
    return this.change(async () => {
      if (version !== undefined) {
        this.versionsMade.set(done.id, version);
        const later = this.actions.filter(
          (action) => action.order > done.order && isPending(action) && dayKeyOf(action) === dayKeyOf(done),
        );
        // These go first: after a crash in between, the applied action is sent again and gives the same version.
        for (const action of later) await this.rewrite({ ...action, base: { ...action.base, version } });
      }
      await this.remove(done.id);
    });
  }

  park(id: string, refusal: Refusal): Promise<void> {
    return this.change(async () => {
      const action = this.actions.find((queued) => queued.id === id);
      if (action) await this.rewrite({ ...action, refusal });
    });
  }

  discard(ids: readonly string[]): Promise<void> {
    return this.change(async () => {
      for (const id of ids) await this.remove(id);
    });
  }

  erase(): Promise<void> {
    return this.change(async () => {
      await this.shelf.erase();
      this.state.setState({ actions: [], unreadable: 0 });
    });
  }

  /** Changes take turns, and each waits for the disk alone. */
  private change<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.lastChange.then(() => this.readOnce()).then(work);
    this.lastChange = result.catch(() => undefined);
    return result;
  }

  private async readOnce(): Promise<void> {
    if (this.state.getState().loaded) return;
    const { items, unreadable } = await this.shelf.read();
    this.state.setState({ loaded: true, actions: items.sort((a, b) => a.order - b.order), unreadable });
  }

  private async putAllOrNone(actions: QueuedAction[]): Promise<void> {
    try {
      for (const action of actions) await this.shelf.put(action);
    } catch (error) {
      await Promise.allSettled(actions.map(({ id }) => this.shelf.remove(id)));
      throw error;
    }
  }

  private async rewrite(changed: QueuedAction): Promise<void> {
    await this.shelf.put(changed);
    this.state.setState({ actions: this.actions.map((action) => (action.id === changed.id ? changed : action)) });
  }

  private async remove(id: string): Promise<void> {
    await this.shelf.remove(id);
    this.state.setState({ actions: this.actions.filter((action) => action.id !== id) });
  }
}
