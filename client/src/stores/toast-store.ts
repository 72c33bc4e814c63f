import { create } from "zustand";

export interface Toast {
  id: number;
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 0;

/** Shows a short confirmation. An error also needs a lasting message on the screen. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { id: nextToastId++, message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
