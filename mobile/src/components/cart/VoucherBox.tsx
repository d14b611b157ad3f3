import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tryVoucher } from '@/api/endpoints/cart';
import { ActionButton } from '@/components/ui/ActionButton';
import { Glyph } from '@/components/ui/Glyph';
import { InputBox } from '@/components/ui/InputBox';
import { Notice } from '@/components/ui/Notice';
import { RowText } from '@/components/ui/RowText';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { useFormats } from '@/hooks/useFormats';
import type { PricedCart } from '@/hooks/usePricedCart';
import { wordOrderFailure } from '@/lib/word-order-failure';
import { bareLines, holdVoucher } from '@/stores/cart';

export function VoucherBox({ cart }: { cart: PricedCart }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [code, setCode] = useState('');
  const applying = useMutation({
    mutationFn: () => tryVoucher(code.trim(), bareLines(cart.offered)),
    onSuccess(voucher) {
      holdVoucher(voucher);
      setCode('');
    },
  });
  const { voucher, voucherFault } = cart;
  const apply = (): void => void (code.trim() && applying.mutate());

  function type(text: string): void {
    setCode(text);
    applying.reset();
  }

  if (voucher) {
    const terms = { minSpend: formats.lira(voucher.minSpend), storeName: voucher.storeName };
    return (
      <Section title={t('cart.voucher')}>
        <View className="flex-row items-center gap-3 rounded-lg border border-ink px-3">
          <Glyph name="tag" size={18} />
          <RowText title={voucher.code} strong />
          <TextLink label={t('common.remove')} onPress={() => holdVoucher(null)} />
        </View>
        {voucherFault && <Notice kind="error" text={t(`cart.refusals.${voucherFault}`, terms)} />}
        {cart.voucherRaisesTotal && <Notice text={t('cart.voucherRaisesTotal')} />}
      </Section>
    );
  }
  return (
    <Section title={t('cart.voucher')}>
      <View className="flex-row gap-2">
        <InputBox
          aria-label={t('cart.voucher')}
          value={code}
          onChangeText={type}
          onSubmitEditing={apply}
          invalid={applying.isError}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={40}
          className="flex-1"
        />
        <ActionButton
          compact
          kind="outline"
          label={t('cart.apply')}
          disabled={!code.trim()}
          busy={applying.isPending}
          onPress={apply}
        />
      </View>
      {applying.isError && <Notice kind="error" text={wordOrderFailure(applying.error, formats)} />}
    </Section>
  );
}
