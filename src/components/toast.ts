import { describeError } from '../services/i18n/describe';
import { currentLanguage, translator } from '../services/i18n/translator';

export interface Toast {
  text: string;
  action?: { label: string; onPress(): void };
}

const hosts = new Set<(toast: Toast) => void>();

export function onToast(host: (toast: Toast) => void): () => void {
  hosts.add(host);
  return () => hosts.delete(host);
}

export const toast = (text: string, action?: Toast['action']): void =>
  hosts.forEach((show) => show({ text, action }));

export const toastError = (error: unknown): void =>
  toast(describeError(translator(currentLanguage()), error));
