/** Keeps the next person who signs in from landing on the last one's screen. */
export function forgetAddress(): void {
  history.replaceState(null, '', '/');
}
