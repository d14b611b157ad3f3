import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Asks before leaving a screen with unsaved text. Render `dialog`, and call `release()` before leaving after a save. */
export function useLeaveGuard(unsaved: boolean): { dialog: ReactNode; release: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, dialog } = useConfirm();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    };
    if (released.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return { dialog, release: () => void (released.current = true) };
}
