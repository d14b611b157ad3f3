import type { SupportMessage } from '@toptan/contract/support';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useFormats } from '@/hooks/useFormats';

export function MessageBubble({ message }: { message: SupportMessage }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const own = message.from === 'user';
  return (
    <View className={`max-w-[88%] gap-1 p-3 ${own ? 'self-end bg-wash' : 'self-start border border-ink'}`}>
      <AppText variant="caption" tone="quiet">
        {`${t(own ? 'support.you' : 'support.staff')} · ${formats.dateTime(message.at)}`}
      </AppText>
      <AppText selectable>{message.text}</AppText>
    </View>
  );
}
