import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import type { ColorToken } from '@/theme/palette';

interface SpinnerProps {
  size?: 'small' | 'large';
  tone?: ColorToken;
}

export function Spinner({ size = 'small', tone = 'primary' }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return <ActivityIndicator size={size} color={colors[tone]} aria-label={t('common.loading')} />;
}
