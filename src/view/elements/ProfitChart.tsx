import type { ProfitDay } from '@margenfox/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Row } from '../../design-system/components/Layout';
import { Text } from '../../design-system/components/Text';
import { Card } from '../../design-system/surfaces/Card';
import { useTheme } from '../../design-system/theme';
import { typography } from '../../design-system/tokens/typography';
import { useWords } from '../../hooks/useWords';
import { axisFor } from '../../shared/utils/chartAxis';

const HEIGHT = 140;
const AXIS_WIDTH = 48;
const EDGE = 6;
const DOTS_UP_TO = 31;

function Plot({
  days,
  width,
}: {
  days: ProfitDay[];
  width: number;
}): ReactNode {
  const { colors } = useTheme();
  const { format } = useWords();
  const { lowest, span, ticks } = axisFor(days.map(day => Number(day.profit)));
  const plotWidth = width - AXIS_WIDTH;
  const isSingleDay = days.length === 1;

  // Lifted so that the axis starts at 0: the library draws negative values outside its height.
  const points = days.map(({ profit }, index) => ({
    // A day between two gaps has no line, so it keeps its dot.
    hideDataPoint:
      profit === null ||
      (days.length > DOTS_UP_TO &&
        Boolean(days[index - 1]?.profit ?? days[index + 1]?.profit)),
    value: profit === null ? undefined : Number(profit) - lowest,
    dataPointColor: Number(profit) < 0 ? colors.ink.error : colors.ink.link,
  }));
  return (
    <LineChart
      data={points}
      interpolateMissingValues={false}
      width={plotWidth}
      height={HEIGHT}
      initialSpacing={isSingleDay ? plotWidth / 2 : EDGE}
      spacing={isSingleDay ? EDGE : (plotWidth - 2 * EDGE) / (days.length - 1)}
      endSpacing={0}
      disableScroll
      maxValue={span}
      noOfSections={ticks.length - 1}
      yAxisLabelTexts={ticks.map(format.count)}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisTextStyle={{ ...typography.small, color: colors.ink.third }}
      yAxisThickness={0}
      xAxisColor={colors.faintBorder}
      xAxisLabelsHeight={0}
      rulesType="solid"
      rulesColor={colors.faintBorder}
      showReferenceLine1
      referenceLine1Position={-lowest}
      referenceLine1Config={{
        type: 'solid',
        color: colors.fieldBorder,
        width: plotWidth,
      }}
      color={colors.ink.link}
      thickness={days.length > DOTS_UP_TO ? 1.2 : 2}
      dataPointsRadius={isSingleDay ? 6 : 3}
      animateTogether
      animationDuration={0}
    />
  );
}

/** A day whose profit is unknown is a gap in the line. */
export function ProfitChart({ days }: { days: ProfitDay[] }): ReactNode {
  const { t, format } = useWords();
  const [width, setWidth] = useState(0);
  const profits = days.flatMap(day =>
    day.profit === null ? [] : Number(day.profit),
  );
  if (profits.length === 0) {
    return null;
  }

  const ends = days.filter(
    (_day, index) => index === 0 || index === days.length - 1,
  );
  const summary = t('overview.chartSummary', {
    lowest: format.euros(Math.min(...profits)),
    highest: format.euros(Math.max(...profits)),
  });
  return (
    <Card>
      <Text variant="strong" role="heading">
        {t('overview.profitByDay')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={{ minHeight: HEIGHT }}
      >
        {width > 0 && <Plot days={days} width={width} />}
      </View>
      <Row
        justify={ends.length > 1 ? 'space-between' : 'center'}
        style={{ marginLeft: AXIS_WIDTH }}
      >
        {ends.map(day => (
          <Text key={day.date} variant="small" ink="third">
            {format.day(day.date)}
          </Text>
        ))}
      </Row>
      {days.some(day => day.incomplete) && (
        <Text variant="small" ink="warning">
          {t('overview.incompleteDays', {
            count: days.filter(day => day.incomplete).length,
          })}
        </Text>
      )}
    </Card>
  );
}
