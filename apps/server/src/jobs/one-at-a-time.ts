export interface Runner {
  /** Resolves after a run that began no earlier than this call. */
  run: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Runs never overlap, and all the calls made during one run share the next. */
export function oneAtATime(task: (stopped: AbortSignal) => Promise<void>, onError: (error: unknown) => void): Runner {
  const stopping = new AbortController();
  let latest = Promise.resolve();
  let waiting = false;

  async function begin(): Promise<void> {
    waiting = false;
    if (!stopping.signal.aborted) await task(stopping.signal).catch(onError);
  }

  return {
    run() {
      if (!waiting) latest = latest.then(begin);
      waiting = true;
      return latest;
    },
    stop() {
      stopping.abort();
      return latest;
    },
  };
}
