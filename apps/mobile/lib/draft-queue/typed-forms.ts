import { createStore } from 'zustand/vanilla';
import { dayKeyOf, typedFormSchema, type DayCopy, type DayForm, type QueuedAction, type TypedForm } from './formats';
import { Shelf, type Disk } from './shelf';

interface TypedState {
  loaded: boolean;
  /** By day key. */
  forms: ReadonlyMap<string, TypedForm>;
}

// The text is still in memory, and Save tells the user of a disk that refuses.
const ignore = (): void => undefined;

/** One user's half-typed days, each bound to its company and date. */
export class TypedForms {
  readonly state = createStore<TypedState>(() => ({ loaded: false, forms: new Map() }));
  private readonly shelf: Shelf<TypedForm>;

  constructor(disk: Disk, userId: string) {
    this.shelf = new Shelf(disk, `typed/${userId}/`, typedFormSchema);
  }

  private get forms(): TypedState['forms'] {
    return this.state.getState().forms;
  }

  async load(): Promise<void> {
    const stored = await this.shelf.read().catch(ignore);
    const forms = new Map(this.forms);
    for (const form of stored?.items ?? []) forms.set(form.id, form);
    this.state.setState({ loaded: true, forms });
  }

  valuesOf(id: string): DayForm | undefined {
    return this.forms.get(id)?.values;
  }

  /** `shown` counts only at the first keystroke: from then on the form is an edit of that copy. */
  keep(id: string, values: DayForm, shown: DayCopy): void {
    this.put({ format: 1, id, values, start: this.forms.get(id)?.start ?? shown });
  }

  /** Makes the form an edit of another copy, which its author has now seen. */
  restart(id: string, start: DayCopy): void {
    const form = this.forms.get(id);
    if (form) this.put({ ...form, start });
  }

  /** A form that was begun on an unsent action goes on from the version that the action made. */
  follow(applied: QueuedAction, version: number): void {
    const form = this.forms.get(dayKeyOf(applied));
    if (form?.start.base.after === applied.id) this.restart(form.id, { ...form.start, base: { version, after: null } });
  }

  drop(id: string): void {
    const forms = new Map(this.forms);
    if (!forms.delete(id)) return;
    this.shelf.remove(id).catch(ignore);
    this.state.setState({ forms });
  }

  async erase(): Promise<void> {
    this.state.setState({ forms: new Map() });
    await this.shelf.erase();
  }

  private put(form: TypedForm): void {
    this.shelf.put(form).catch(ignore);
    this.state.setState({ forms: new Map(this.forms).set(form.id, form) });
  }
}
