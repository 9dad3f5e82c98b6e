import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitView } from '@/components/ui/SplitView';

import { DETAIL_SCREENS, type DetailName } from './detail-screens';
import { MoreScreen } from './MoreScreen';

function renderDetail(name: string): ReactNode {
  const Screen: ComponentType = DETAIL_SCREENS[name as DetailName];
  return <Screen />;
}

export function MoreTab(): ReactNode {
  const { t } = useTranslation();

  return (
    <SplitView
      tab="more"
      list={<MoreScreen />}
      renderDetail={renderDetail}
      placeholder={{
        icon: 'grid-outline',
        title: t('settings.placeholder.title'),
        message: t('settings.placeholder.message'),
      }}
    />
  );
}
