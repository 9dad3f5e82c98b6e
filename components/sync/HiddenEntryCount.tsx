import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

/** An invoice can have 2,000 entries, and a notice is not a virtualised list. */
export const MAX_SHOWN_ENTRY_COUNT = 20;

interface HiddenEntryCountProps {
  entryCount: number;
}

export function HiddenEntryCount({ entryCount }: HiddenEntryCountProps): ReactNode {
  const { t } = useTranslation();
  if (entryCount <= MAX_SHOWN_ENTRY_COUNT) return null;
  return (
    <Text variant="caption" tone="secondary" className="text-center">
      {t('sync.moreEntries', { entryCount: entryCount - MAX_SHOWN_ENTRY_COUNT })}
    </Text>
  );
}
