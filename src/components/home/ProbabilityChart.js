import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { useTheme } from '../../theme';
import { formatDate } from '../../utils/siteTime';

export const CHART_HEIGHT = 164;

/** Keeps the line below the top of the plot. */
const Y_AXIS_MARGIN = 1.15;

const LABEL_SIZE = 11;
// The library's labels ignore the system's text size. Larger ones would leave no room for the plot.
const MAX_LABEL_SCALE = 1.25;

const formatAxisPercentage = (probability) => `${Number((probability * 100).toFixed(2))}%`;

const createChartTheme = (colors, labelSize) => ({
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.border,
  axis: colors.border,
  text: colors.textSecondary,
  mutedText: colors.textSecondary,
  typography: { axisLabelSize: labelSize, legendLabelSize: labelSize },
});

const createSeries = (colors) => [
  {
    yKey: 'probability',
    label: 'This site',
    color: colors.primary,
    strokeWidth: 2.5,
    area: true,
    areaFill: { fromOpacity: 0.16, toOpacity: 0.06 },
  },
  {
    yKey: 'typicalProbability',
    label: 'Industry average',
    color: colors.textSecondary,
    strokeWidth: 1.25,
    strokeDasharray: [4, 4],
    dot: false,
  },
];

/** `days` come from buildChartDays. The card around the chart describes it to screen readers. */
export function ProbabilityChart({ days }) {
  const { colors } = useTheme();
  const labelSize = LABEL_SIZE * Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const [width, setWidth] = useState(0);
  const maxProbability = Math.max(
    ...days.flatMap((day) => [day.probability, day.typicalProbability]),
  );

  const renderLatestDot = ({ dataIndex, x, y, color }) =>
    dataIndex === days.length - 1 && <Circle cx={x} cy={y} r={4.5} fill={color} />;

  return (
    <View
      aria-hidden
      testID="probability-chart"
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          data={days}
          xKey="date"
          series={createSeries(colors)}
          width={width}
          height={CHART_HEIGHT}
          theme={createChartTheme(colors, labelSize)}
          yDomain={{ min: 0, max: Math.min(1, maxProbability * Y_AXIS_MARGIN), nice: true }}
          connectNulls
          showHorizontalGridLines
          renderDot={renderLatestDot}
          legend={{ position: 'bottom', align: 'center', marker: 'line' }}
          labelStrategy="skip"
          labelMinGap={40}
          formatXLabel={(date) => formatDate(date, 'MMM D')}
          formatYLabel={formatAxisPercentage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT, marginHorizontal: -8, marginBottom: -8, pointerEvents: 'none' },
});
