export function useLocationRefresh(): void {}
