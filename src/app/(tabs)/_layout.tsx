import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="scan" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
