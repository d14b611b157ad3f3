import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormats } from '@/hooks/useFormats';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { AppText } from './AppText';
import { FooterBar } from './FooterBar';
import { GlyphButton } from './GlyphButton';
import { ScrollBody } from './ScrollBody';

interface PageSheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Takes the screen's whole height, so that it holds still while its content changes. */
  tall?: boolean;
  children: ReactNode;
}

/** A sheet over the screen, open for as long as it is rendered. */
export function PageSheet({ title, onClose, footer, tall, children }: PageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { upper } = useFormats();
  const { top, bottom } = useSafeAreaInsets();
  const typing = useKeyboardShown();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end bg-black/50" style={{ paddingTop: top + 24 }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <View
            className={`w-full max-w-2xl self-center border-t border-hairline bg-paper md:border-x ${tall ? 'flex-1' : 'shrink'}`}
            style={{ paddingBottom: typing ? 0 : bottom }}
          >
            <View className="flex-row items-center gap-3 border-b border-hairline px-4 py-3">
              <AppText variant="title" role="heading" aria-label={title} className="flex-1">
                {upper(title)}
              </AppText>
              <GlyphButton icon="x" fill="wash" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollBody>{children}</ScrollBody>
            {footer && <FooterBar>{footer}</FooterBar>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
