import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ message?: ToastMessage }>(() => ({}));

/** A passing confirmation. Errors belong beside their cause, in a `Notice`. */
export const showToast = (text: string, action?: ToastMessage['action']): void =>
  useToast.setState({ message: { text, action } });

export const hideToast = (): void => useToast.setState({ message: undefined });
