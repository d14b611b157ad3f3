import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Asks whether unsaved text may be dropped. Render `dialog`. */
export function useDiscardQuestion(): { dialog: ReactNode; mayDiscard: () => Promise<boolean> } {
  const { t } = useTranslation();
  const { confirm, dialog } = useConfirm();
  const mayDiscard = (): Promise<boolean> =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    });
  return { dialog, mayDiscard };
}

/** Asks before leaving a screen with unsaved text. Render `dialog`, and call `release()` before leaving after a save. */
export function useLeaveGuard(unsaved: boolean): { dialog: ReactNode; release: () => void } {
  const navigation = useNavigation();
  const { mayDiscard, dialog } = useDiscardQuestion();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await mayDiscard())) navigation.dispatch(data.action);
  });

  return { dialog, release: () => void (released.current = true) };
}
