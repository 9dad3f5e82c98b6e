import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PAPER_COLORS } from '@/theme/palette';

interface PaperLineProps {
  width: `${number}%`;
  isStrong?: boolean;
}

/** A line of text in a drawing of a document. */
export function PaperLine({ width, isStrong = false }: PaperLineProps): ReactNode {
  const backgroundColor = isStrong ? PAPER_COLORS.ink : PAPER_COLORS.line;
  return <View className="h-1.5 rounded-full" style={{ width, backgroundColor }} />;
}
