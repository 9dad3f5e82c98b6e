import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '@/context/ThemeProvider';

import type { TextTone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 22, tone = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  const color = colors[tone === 'secondary' ? 'textSecondary' : tone];

  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
