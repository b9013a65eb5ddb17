export function useDraftSync(): void {}
