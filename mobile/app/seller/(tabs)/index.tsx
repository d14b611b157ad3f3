import { shipmentTab, type ShipmentTab } from '@toptan/contract/seller-shipments';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SellerShipmentItem } from '@/components/selling/SellerShipmentItem';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useFormats } from '@/hooks/useFormats';
import { useSellerShipments, useShipmentCounts } from '@/hooks/useSellerShipments';

export default function SellerOrders(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [tab, setTab] = useState<ShipmentTab>('new');
  const list = useSellerShipments(tab);
  const counts = useShipmentCounts();

  const options = shipmentTab.options.map((value) => {
    const name = t(`selling.orders.tabs.${value}`);
    return { value, label: counts?.[value] ? `${name} (${formats.count(counts[value])})` : name };
  });
  const showWaiting = { label: t('selling.orders.showWaiting'), onPress: () => setTab('toShip') };
  return (
    <ScreenFrame
      label={t('selling.mode')}
      title={t('selling.tabs.orders')}
      toolbar={<SegmentedTabs options={options} value={tab} onChange={setTab} />}
      scroll={false}
    >
      <PagedList
        key={tab}
        list={list}
        renderItem={({ item }) => <SellerShipmentItem shipment={item} />}
        empty={
          <BlankSlate
            icon="inbox"
            title={t(`selling.orders.empty.${tab}.title`)}
            message={t(`selling.orders.empty.${tab}.message`)}
            action={tab !== 'toShip' && counts?.toShip ? showWaiting : undefined}
          />
        }
      />
    </ScreenFrame>
  );
}
