import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BarChart as ChartKitBarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/typography';

interface BarChartProps {
  /** Labels must be unique. */
  bars: { label: string; value: number }[];
  /** States the values in words, because a screen reader cannot read the bars. */
  accessibilityLabel: string;
  height?: number;
  /** Shortens a label for the axis, where it need not be unique. */
  formatLabel?: (label: string) => string;
}

const EMPTY_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 72;

export function BarChart({
  bars,
  accessibilityLabel,
  height = 168,
  formatLabel = (label) => label,
}: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const values = bars.map((bar) => bar.value);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="-mx-3 -mb-3"
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <View aria-hidden className="absolute">
          <ChartKitBarChart
            data={bars}
            xKey="label"
            yKey="value"
            width={width}
            height={height}
            barRadius={bars.length > 6 ? 4 : 8}
            renderBar={({ bar, fill, radius }) => {
              const isEmpty = bar.value === 0;
              const barWidth = Math.min(bar.width, MAX_BAR_WIDTH);
              return (
                <Rect
                  x={bar.x + (bar.width - barWidth) / 2}
                  y={isEmpty ? bar.baselineY - EMPTY_BAR_HEIGHT : bar.y}
                  width={barWidth}
                  height={isEmpty ? EMPTY_BAR_HEIGHT : bar.height}
                  rx={isEmpty ? EMPTY_BAR_HEIGHT / 2 : radius}
                  fill={isEmpty ? colors.surfaceVariant : fill}
                />
              );
            }}
            barWidthRatio={0.9}
            labelStrategy="show"
            formatXLabel={(label) => formatLabel(String(label))}
            showYAxisLabels={false}
            // The chart reserves the width of these labels even when they are hidden.
            formatYLabel={() => ''}
            yDomain={[Math.min(0, ...values), Math.max(1, ...values)]}
            showHorizontalGridLines={false}
            legend={false}
            theme={{
              background: 'transparent',
              plotBackground: 'transparent',
              axis: colors.divider,
              grid: colors.divider,
              text: colors.textSecondary,
              mutedText: colors.textSecondary,
              series: [colors.primary],
              typography: { fontFamily: FONT_FAMILIES['inter-regular'], axisLabelSize: 12 },
            }}
          />
        </View>
      )}
    </View>
  );
}
