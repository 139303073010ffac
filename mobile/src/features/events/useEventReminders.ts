export function useEventReminders(): void {}
