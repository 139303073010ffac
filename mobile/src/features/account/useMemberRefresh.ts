export function useMemberRefresh(): void {}
