import { create } from 'zustand';

type ToastAction = { label: string; onPress: () => void };

type ToastState = { id: number; message: string; action?: ToastAction; isVisible: boolean };

export const useToastStore = create<ToastState>(() => ({ id: 0, message: '', isVisible: false }));

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState(({ id }) => ({ id: id + 1, message, action, isVisible: true }));
}
