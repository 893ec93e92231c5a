import type { ReactNode } from 'react';
import type { BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect, Text } from 'react-native-svg';
import { RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILY } from '@/constants/typography';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { usePalette } from '@/hooks/use-palette';
import {
  formatAverageSeverity,
  roundAverageSeverity,
} from '@dockleaf/core/insights/insight-format';
import { MAX_SEVERITY } from '@dockleaf/core/reaction/reaction';

/** The height of a digit as a fraction of the font size. */
const DIGIT_HEIGHT_RATIO = 0.66;

interface SeverityBarProps {
  bar: BarChartRenderBarProps['bar'];
  isHorizontal: boolean;
  fontSize: number;
}

interface LabelPosition {
  x: number;
  y: number;
  textAnchor: 'start' | 'middle' | 'end';
}

/** One bar of the monthly chart and its value, as SVG. */
export function SeverityBar({ bar, isHorizontal, fontSize }: SeverityBarProps): ReactNode {
  const palette = usePalette();
  const { decimalSeparator } = useDeviceLocale();
  const { x, y, width, height, value } = bar;
  const severity = roundAverageSeverity(value);
  // The chart has no room for a label after the longest rows.
  const isLabelInside = isHorizontal && severity === MAX_SEVERITY;

  function getLabelPosition(): LabelPosition {
    if (!isHorizontal) return { x: x + width / 2, y: y - SPACING.xs, textAnchor: 'middle' };
    const baselineY = y + (height + fontSize * DIGIT_HEIGHT_RATIO) / 2;
    if (isLabelInside) return { x: x + width - SPACING.xs, y: baselineY, textAnchor: 'end' };
    return { x: x + width + SPACING.xs, y: baselineY, textAnchor: 'start' };
  }

  const labelProps = {
    ...getLabelPosition(),
    fontFamily: FONT_FAMILY.semibold,
    fontSize,
    children: formatAverageSeverity(value, decimalSeparator),
  };
  return (
    <>
      <Rect
        x={x}
        y={y}
        width={width}
        height={height}
        rx={RADIUS.bar}
        fill={palette.severity[severity].fill}
      />
      {/* An outline in the card's color hides any grid line behind the label. */}
      {!isLabelInside && (
        <Text
          {...labelProps}
          stroke={palette.surface}
          strokeWidth={SPACING.xs}
          strokeLinejoin="round"
        />
      )}
      <Text {...labelProps} fill={isLabelInside ? palette.surface : palette.onSurface} />
    </>
  );
}
