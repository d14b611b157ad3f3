import type { SellerShipment } from '@toptan/contract/seller-shipments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressText } from '@/components/address/AddressText';
import { ProductPicture } from '@/components/catalogue/ProductPicture';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';

/** What goes in the box, and where it goes. */
export function PackingSlip({ shipment: { lines, address } }: { shipment: SellerShipment }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      <Section title={t('selling.money.items')}>
        <View className="-mt-3">
          {lines.map((line) => (
            <ListRow
              key={line.id}
              title={line.title}
              detail={[line.optionLabel, line.sku, formats.lira(line.unitPrice)].filter(Boolean).join(' · ')}
              leading={<ProductPicture photo={line.photo} categoryId={line.categoryId} className="w-14" />}
              trailing={<AppText variant="price">× {formats.count(line.qty)}</AppText>}
            />
          ))}
        </View>
      </Section>
      <Section title={t('selling.shipment.address')}>
        {address ? (
          <AddressText address={address} />
        ) : (
          <AppText tone="quiet">{t('selling.shipment.deletedBuyer')}</AppText>
        )}
      </Section>
    </>
  );
}
