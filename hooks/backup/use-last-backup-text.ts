import { useTranslation } from 'react-i18next';

import { formatDate, getToday } from '@/domain/dates';
import { useSetting } from '@/hooks/use-setting';

/** `Laatst gemaakt op 01-03-2027`, or that there is no backup yet. */
export function useLastBackupText(): string {
  const { t } = useTranslation();
  const [lastBackupAt] = useSetting('lastBackupAt');
  if (!lastBackupAt) return t('settings.backup.none');
  return t('settings.backup.last', { date: formatDate(getToday(new Date(lastBackupAt))) });
}
