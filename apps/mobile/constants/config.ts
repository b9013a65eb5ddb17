export const APP_NAME = 'Business Insights';

/** The web build is served by its own server. A phone has no address until its build is given one. */
export const SERVER_URL: string | undefined =
  process.env.EXPO_PUBLIC_SERVER_URL || (process.env.EXPO_OS === 'web' ? globalThis.location.origin : undefined);

export const PIN_LENGTH = 4;
export const PIN_TRIES = 5;
export const LOCK_AFTER_MS = 5 * 60_000;
