import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/theme/layout';

import { ExistingUserSheet } from './ExistingUserSheet';
import { WelcomeIllustration } from './WelcomeIllustration';

interface WelcomeProps {
  onStart: () => void;
  onSkip: () => Promise<void>;
}

const FEATURES = [
  { name: 'hours', icon: 'time-outline' },
  { name: 'invoices', icon: 'document-text-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function Welcome({ onStart, onSkip }: WelcomeProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingBottom: Math.max(bottom, GUTTER) }}
    >
      <View className="items-end px-2">
        <Button
          variant="ghost"
          size="small"
          label={t('profile.onboarding.skip')}
          onPress={onSkip}
        />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow justify-center">
        <View className="w-full max-w-md gap-5 self-center px-4 pb-4">
          <WelcomeIllustration />
          <View className="gap-1 px-1">
            <Text role="heading" variant="title">
              {t('profile.onboarding.title')}
            </Text>
            <Text tone="secondary">{t('profile.onboarding.tagline')}</Text>
          </View>
          <View className="gap-3 px-1">
            {FEATURES.map(({ name, icon }) => (
              <View key={name} accessible className="flex-row items-center gap-3">
                <IconTile icon={icon} variant="neutral" />
                <RowContent
                  title={t(`profile.onboarding.features.${name}.title`)}
                  subtitle={t(`profile.onboarding.features.${name}.description`)}
                  maxLines={0}
                />
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
      <View className="w-full max-w-md gap-1 self-center px-4 pt-2">
        <Button label={t('profile.onboarding.start')} onPress={onStart} />
        <Button
          variant="ghost"
          size="small"
          label={t('profile.onboarding.existingUser')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <ExistingUserSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
