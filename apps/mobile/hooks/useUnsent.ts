export function useUnsentCount(): number {
  return 0;
}
