import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';
import { PALETTES } from '@/theme/palette';

/** The top of each entry card, and the length of its title. */
const ENTRY_CARDS = [
  { y: 50, titleWidth: 52 },
  { y: 94, titleWidth: 66 },
  { y: 138, titleWidth: 42 },
];
const INVOICE_LINE_OFFSETS = [92, 108, 124];

/** Three entries that become an invoice. Like a real document, it is light in both themes. */
export function WelcomeIllustration(): ReactNode {
  const { colors } = useTheme();
  const { surface, surfaceVariant, primary, accent, onAccent } = PALETTES.light;

  return (
    <View aria-hidden className="aspect-[358/224] overflow-hidden rounded-3xl bg-summary">
      <Svg width="100%" height="100%" viewBox="0 0 358 224">
        <Circle cx={262} cy={112} r={132} fill={colors.onSummary} opacity={0.06} />
        <Circle cx={262} cy={112} r={96} fill={colors.onSummary} opacity={0.06} />

        {ENTRY_CARDS.map(({ y, titleWidth }) => (
          <G key={y} transform={`translate(24 ${y})`}>
            <Rect width={122} height={36} rx={11} fill={surface} />
            <Rect x={6} y={6} width={24} height={24} rx={8} fill={surfaceVariant} />
            <G fill="none" stroke={primary} strokeWidth={1.6} strokeLinecap="round">
              <Circle cx={18} cy={18} r={7} />
              <Path d="M18 14v4l3 2" />
            </G>
            <Rect x={38} y={10} width={titleWidth} height={6} rx={3} fill={primary} />
            <Rect x={38} y={21} width={34} height={5} rx={2.5} fill={surfaceVariant} />
          </G>
        ))}

        <Path
          d="M160 112h22m-9-9 9 9-9 9"
          fill="none"
          stroke={accent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />

        <G transform="rotate(4 262 112)">
          <Rect x={200} y={30} width={124} height={164} rx={12} fill={surface} />
          <Rect x={214} y={48} width={54} height={9} rx={4.5} fill={primary} />
          <Rect x={214} y={64} width={36} height={5} rx={2.5} fill={surfaceVariant} />
          {INVOICE_LINE_OFFSETS.map((y) => (
            <G key={y} fill={surfaceVariant}>
              <Rect x={214} y={y} width={58} height={6} rx={3} />
              <Rect x={288} y={y} width={22} height={6} rx={3} />
            </G>
          ))}
          <Rect x={214} y={152} width={96} height={26} rx={8} fill={primary} />
          <Rect x={223} y={162} width={24} height={6} rx={3} fill={surface} opacity={0.6} />
          <Rect x={269} y={161} width={32} height={8} rx={4} fill={accent} />
        </G>

        <Circle cx={322} cy={42} r={21} fill={accent} />
        <Path
          d="m313 42 7 7 12-13"
          fill="none"
          stroke={onAccent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
