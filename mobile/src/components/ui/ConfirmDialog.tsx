import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

export interface ConfirmQuestion {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export function ConfirmDialog(props: ConfirmQuestion & { onAnswer: (confirmed: boolean) => void }): ReactNode {
  const { title, message, confirmLabel, cancelLabel, destructive, onAnswer } = props;
  const { t } = useTranslation();
  const decline = (): void => onAnswer(false);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={decline}>
      <View className="flex-1 items-center justify-center bg-black/50 p-6">
        <View className="w-full max-w-sm gap-2 border border-hairline bg-paper p-5">
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {!!message && <AppText tone="quiet">{message}</AppText>}
          <ActionButton
            label={confirmLabel}
            kind={destructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
            className="mt-3"
          />
          <ActionButton label={cancelLabel ?? t('common.cancel')} kind="soft" onPress={decline} />
        </View>
      </View>
    </Modal>
  );
}
