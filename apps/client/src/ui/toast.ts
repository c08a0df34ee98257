import { Observable } from "../data/observable";

export interface Toast {
  text: string;
  onUndo?: () => unknown;
}

export const currentToast = new Observable<Toast | null>(null);

export function showToast(toast: Toast): void {
  currentToast.setValue(toast);
}
