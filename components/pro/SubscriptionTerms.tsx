import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOpenUrl } from '@/hooks/use-open-url';

import { DEVICE_STORE, TERMS_URL } from './device-store';

/** Both stores require the renewal terms and these links beside the offer. */
export function SubscriptionTerms(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <View>
      <Text variant="caption" tone="secondary" className="px-1 text-center">
        {t(`pro.terms.${DEVICE_STORE}`)}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="ghost"
          size="small"
          label={t('pro.terms.termsLink')}
          onPress={() => openUrl(TERMS_URL)}
        />
        <Button
          variant="ghost"
          size="small"
          label={t('pro.terms.privacyLink')}
          onPress={() => router.push('/privacy')}
        />
      </View>
    </View>
  );
}
