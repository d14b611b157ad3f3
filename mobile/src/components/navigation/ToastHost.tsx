import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextLink } from '@/components/ui/TextLink';
import { useBottomInset } from '@/hooks/useBottomInset';
import { hideToast, useToast } from '@/stores/toast';

const SHOWN_FOR = 4000;
/** Clears the tab bar and a screen's footer. */
const LIFT = 96;

export function ToastHost(): ReactNode {
  const { message } = useToast();
  const bottom = useBottomInset() + LIFT;

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const { text, action } = message;
  const act = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 items-center" style={{ bottom }}>
      <View
        role="status"
        pointerEvents={action ? 'auto' : 'none'}
        className="w-full max-w-md flex-row items-center gap-4 rounded-md bg-ink px-4"
      >
        <AppText variant="small" tone="paper" className="flex-1 py-3.5">
          {text}
        </AppText>
        {action && <TextLink label={action.label} tone="paper" onPress={act} />}
      </View>
    </View>
  );
}
