import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabStrip, type TabItem } from '@/components/navigation/TabStrip';
import { SellerModeBar } from '@/components/selling/SellerModeBar';
import { useShipmentCounts } from '@/hooks/useSellerShipments';

export default function SellerTabs(): ReactNode {
  const { t } = useTranslation();
  const tabs: TabItem[] = [
    { name: 'index', label: t('selling.tabs.orders'), icon: 'package', count: useShipmentCounts()?.new },
    { name: 'products', label: t('selling.tabs.products'), icon: 'tag' },
    { name: 'questions', label: t('selling.tabs.questions'), icon: 'message-circle' },
    { name: 'sales', label: t('selling.tabs.sales'), icon: 'bar-chart-2' },
  ];
  return (
    <>
      <SellerModeBar />
      <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabStrip {...bar} tabs={tabs} />} />
    </>
  );
}
