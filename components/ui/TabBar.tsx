import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { TAB_NAMES, type TabName, useSelectionStore } from '@/store/selection-store';
import { LIST_PANE_WIDTH, SHADOWS, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '@/theme/layout';

import { TabBarItem } from './TabBarItem';

const ICONS = {
  index: 'time',
  invoices: 'document-text',
  clients: 'people',
  more: 'grid',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const activeTab = state.routes[state.index]?.name as TabName;
  const hasSelection = useSelectionStore((selections) => selections[activeTab] !== null);

  // In a narrow window, a detail pane covers the whole tab, as a pushed route would.
  if (hasSelection && !isWide) return null;

  function handlePress(tab: TabName): void {
    const target = state.routes.find((route) => route.name === tab)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(tab);
  }

  const horizontalPosition = isWide
    ? { width: LIST_PANE_WIDTH - 2 * TAB_BAR_MARGIN }
    : { right: TAB_BAR_MARGIN };
  const bottom = Math.max(insets.bottom, TAB_BAR_MARGIN);

  return (
    <>
      {/* Hides the rows that scroll through the safe area beneath the bar. */}
      <View
        className="absolute bottom-0 left-0 bg-background"
        style={{ width: isWide ? LIST_PANE_WIDTH : '100%', height: bottom + TAB_BAR_HEIGHT / 2 }}
      />
      <View
        role="tablist"
        className="absolute flex-row rounded-3xl bg-surface-raised"
        style={{
          ...SHADOWS.floating,
          ...horizontalPosition,
          left: TAB_BAR_MARGIN,
          bottom,
          height: TAB_BAR_HEIGHT,
        }}
      >
        {TAB_NAMES.map((tab) => (
          <TabBarItem
            key={tab}
            label={t(`common.tabs.${tab}`)}
            icon={tab === activeTab ? ICONS[tab] : `${ICONS[tab]}-outline`}
            isSelected={tab === activeTab}
            onPress={() => handlePress(tab)}
          />
        ))}
      </View>
    </>
  );
}
