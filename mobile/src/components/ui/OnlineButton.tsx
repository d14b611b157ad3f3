import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';

/** A button for something only the server can do. Offline it is disabled and says why. */
export function OnlineButton({ className = '', ...button }: ActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const online = useIsOnline();
  return (
    <View className={`gap-1.5 ${className}`}>
      <ActionButton {...button} disabled={button.disabled || !online} />
      {!online && (
        <AppText variant="small" tone="quiet" className="text-center">
          {t('common.needsConnection')}
        </AppText>
      )}
    </View>
  );
}
