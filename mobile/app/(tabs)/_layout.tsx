import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabStrip, type TabItem } from '@/components/navigation/TabStrip';
import { useCartCount } from '@/hooks/useCartCount';

export default function BuyerTabs(): ReactNode {
  const { t } = useTranslation();
  const tabs: TabItem[] = [
    { name: 'index', label: t('common.tabs.home'), icon: 'home' },
    { name: 'orders', label: t('common.tabs.orders'), icon: 'package' },
    { name: 'search', label: t('common.tabs.search'), icon: 'search', raised: true },
    { name: 'cart', label: t('common.tabs.cart'), icon: 'shopping-cart', count: useCartCount() },
    { name: 'account', label: t('common.tabs.account'), icon: 'user' },
  ];
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabStrip {...bar} tabs={tabs} />}
    />
  );
}
