import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { QuickActionHandler } from '@/components/app/QuickActionHandler';
import { TabBar } from '@/components/ui/TabBar';
import { useIsOnboarding } from '@/hooks/profile/use-onboarding';
import { TAB_NAMES } from '@/store/selection-store';

export default function TabsLayout(): ReactNode {
  const isOnboarding = useIsOnboarding();

  if (isOnboarding) return <Redirect href="/onboarding" />;

  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <QuickActionHandler />
    </>
  );
}
