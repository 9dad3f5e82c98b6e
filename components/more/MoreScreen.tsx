import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/context/DependenciesProvider';
import { useSetting } from '@/hooks/use-setting';
import { useSplitView } from '@/hooks/use-split-view';

import { BusinessRows } from './BusinessRows';
import { MoreRow } from './MoreRow';
import { ProRows } from './ProRows';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useDependencies();
  const { openDetail } = useSplitView();
  const [theme, setTheme] = useSetting('theme');

  return (
    <TabScreen title={t('common.tabs.more')}>
      <BusinessRows />
      <ProRows />
      <SectionHeader title={t('settings.theme.title')} />
      <SegmentedControl
        accessibilityLabel={t('settings.theme.title')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
      <SectionHeader title={t('settings.dataTitle')} />
      <RowGroup>
        <MoreRow
          name="privacy"
          icon="shield-checkmark"
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.subtitle')}
        />
        <ActionRow
          tone="danger"
          icon="trash-outline"
          label={t('settings.deleteData.action')}
          onPress={() => openDetail('delete-data', '/delete-data')}
        />
      </RowGroup>
      <Text variant="caption" tone="secondary" className="text-center">
        {t('settings.version', { version: appVersion })}
      </Text>
    </TabScreen>
  );
}
