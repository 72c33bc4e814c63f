import { create } from "zustand";

export interface Toast {
  id: number;
  message: string;
  tone: "success" | "info" | "warning" | "danger";
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 0;

/** Shows a short confirmation. An error also needs a lasting message on the screen. */
export function showToast(message: string, tone: Toast["tone"] = "success"): void {
  useToastStore.setState({ toast: { id: nextToastId++, message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
