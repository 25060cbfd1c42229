import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/shell/tab-bar';
import { useTheme } from '@/lib/theme/theme';

export default function TabLayout(): ReactNode {
  const { hasSideRail } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasSideRail ? 'left' : 'bottom' }}
    />
  );
}
