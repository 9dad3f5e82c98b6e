import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { groupThousands } from '@/domain/decimal';
import { useRestorePurchase } from '@/hooks/pro/use-restore-purchase';
import type { SyncCondition } from '@/hooks/sync/use-sync-condition';
import type { SyncProgress } from '@/types/sync';

const ICONS: Record<SyncCondition, IconName> = {
  locked: 'lock-closed',
  unlinked: 'link',
  syncing: 'sync',
  offline: 'cloud-offline',
  failed: 'warning',
  waiting: 'time',
  synced: 'cloud-done',
};

interface SyncStatusCardProps {
  condition: SyncCondition;
  progress: SyncProgress | null;
  onSync: () => Promise<void>;
}

export function SyncStatusCard({ condition, progress, onSync }: SyncStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const { restorePurchase, isRestoring } = useRestorePurchase();
  const title = t(`account.sync.${condition}.title`);
  const message = progress
    ? t(`account.sync.${progress.direction}`, {
        done: groupThousands(String(progress.recordCount)),
        total: groupThousands(String(progress.totalCount)),
      })
    : t(`account.sync.${condition}.message`);

  function renderAction(): ReactNode {
    if (progress) {
      const fraction = progress.recordCount / progress.totalCount;
      return <ProgressBar tone="accent" progress={fraction} accessibilityLabel={title} />;
    }
    if (condition === 'locked') {
      return (
        <Button variant="accent" label={t('pro.viewPro')} onPress={() => router.push('/pro')} />
      );
    }
    if (condition === 'unlinked') {
      const label = t('pro.restore.action');
      return (
        <Button variant="accent" label={label} isBusy={isRestoring} onPress={restorePurchase} />
      );
    }
    if (condition === 'offline') return null;
    return (
      <Button
        variant="accent"
        icon="sync"
        label={t('account.sync.syncNow')}
        isBusy={condition === 'syncing'}
        onPress={onSync}
      />
    );
  }

  return (
    <View className="gap-4 rounded-3xl bg-summary p-[18px]">
      <View accessible aria-live="polite" className="flex-row items-center gap-3">
        <IconTile icon={ICONS[condition]} variant={condition === 'synced' ? 'success' : 'accent'} />
        <View className="flex-1 gap-0.5">
          <Text variant="section" tone="onSummary" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text variant="caption" tone="onSummarySecondary">
            {message}
          </Text>
        </View>
      </View>
      {renderAction()}
    </View>
  );
}
