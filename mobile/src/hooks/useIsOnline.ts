import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (notify: () => void): (() => void) => onlineManager.subscribe(notify);

export const useIsOnline = (): boolean => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
