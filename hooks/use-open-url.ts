import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from './use-toast';

/** Returns a function that opens `url` outside the app, showing a failure. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();

  return async function openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch {
      showToast({ message: t('common.actionFailed'), tone: 'danger' });
    }
  };
}
