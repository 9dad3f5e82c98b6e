import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatTimestamp } from '@/domain/dates';
import { formatQuantity } from '@/domain/quantity';
import type { BackupSummary } from '@/hooks/backup/use-restore-backup';

interface RestoreSheetProps {
  summary: BackupSummary;
  /** From 0 to 1, or `null` until the user has confirmed. */
  progress: number | null;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

const MAIN_TYPES = ['client', 'entry', 'invoice'] as const;
const OPTIONAL_TYPES = ['concept', 'logo'] as const;
const MAX_LISTED_NUMBER_COUNT = 5;

function formatNumberList(numbers: string[]): string {
  const listedNumbers = numbers.slice(0, MAX_LISTED_NUMBER_COUNT).join(', ');
  return numbers.length > MAX_LISTED_NUMBER_COUNT ? `${listedNumbers}, …` : listedNumbers;
}

export function RestoreSheet({
  summary: { createdAt, tradeName, counts, duplicateNumbers },
  progress,
  onConfirm,
  onClose,
}: RestoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const types = [...MAIN_TYPES, ...OPTIONAL_TYPES.filter((type) => counts[type])];

  return (
    <Sheet
      isOpen
      title={t(progress === null ? 'backup.summary.title' : 'backup.restore')}
      onClose={onClose}
      footer={
        progress === null ? (
          <Button label={t('backup.summary.confirm')} onPress={onConfirm} />
        ) : (
          <TaskProgress
            label={t('backup.summary.restoring')}
            progress={progress}
            onCancel={onClose}
          />
        )
      }
    >
      {duplicateNumbers.length > 0 && (
        <Notice
          tone="warning"
          title={t('backup.summary.duplicateTitle', { count: duplicateNumbers.length })}
          message={t('backup.summary.duplicateMessage', {
            numbers: formatNumberList(duplicateNumbers),
          })}
        />
      )}
      <RowGroup>
        <ValueRow label={t('backup.summary.createdAt')} value={formatTimestamp(createdAt)} />
        {!!tradeName && <ValueRow label={t('backup.summary.business')} value={tradeName} />}
        {types.map((type) => (
          <ValueRow
            key={type}
            label={t(`backup.summary.${type}`)}
            value={formatQuantity((counts[type] ?? 0) * 100, 'piece')}
          />
        ))}
      </RowGroup>
      <Text variant="caption" tone="secondary" className="px-1">
        {t('backup.summary.effect')}
      </Text>
    </Sheet>
  );
}
