import { makeStyles, useTheme } from '@rneui/themed';
import clamp from 'lodash/clamp.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { breachesOf, isOutsideLimits, rangeOf } from '#domain/readings/reading-limits.js';
import { amountText } from '#domain/readings/reading-text.js';
import { levelOf, MEASURES, measuresOf } from '#domain/readings/reading-types.js';
import { Card } from '#src/components/card.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { sentence } from '#src/i18n/sentence.js';
import { scaleMarks } from '#src/readings/chart-scale.js';

const HEIGHT = 130;
const MARK_HEIGHT = 18;
const SIDE = 6;

/**
 * A line chart of one type's readings, with the client's present limits as dashed lines. A blood pressure's two numbers each
 * have a plot, or a limit of one would be read as the other's. A screen reader reads one summary.
 *
 * @param {object} props
 * @param {object[]} props.readings At least one, newest first, and none voided.
 * @param {object} [props.client]
 */
export function MeasureChart({ readings, client }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const [{ readingType }] = readings;
  const fields = measuresOf(readingType);
  const limits = fields.map((field) => Object.values(rangeOf(client, field)).filter(Boolean));
  const outside = readings.filter(isOutsideLimits).length;
  const title = t('readings:chart.count', { count: readings.length });
  const outsideWords = outside > 0 && t('readings:chart.outside', { number: outside });
  const spreads = fields.map((field) => {
    const values = readings.map((reading) => reading[field]);
    const [low, high] = [minBy(values, levelOf), maxBy(values, levelOf)];
    const words = { name: t(`readings:field.${field}`), low, high: amountText(field, high) };

    return t(low !== high ? 'readings:chart.spread' : 'readings:chart.level', words);
  });

  return (
    <Card accessible aria-label={sentence([title, ...spreads, outsideWords])} role="img">
      <Text variant="strong">{title}</Text>
      {fields.map((field, index) => (
        <Fragment key={field}>
          <Text variant="detail">{spreads[index]}</Text>
          <Plot field={field} limits={limits[index]} readings={readings} />
        </Fragment>
      ))}
      <Row between>
        {[readings.at(-1), readings[0]].map(({ at }, end) => (
          <Text key={end} color="muted" variant="caption">
            {format.shortDate(at)}
          </Text>
        ))}
      </Row>
      <Row wrap gap="md">
        {limits.flat().length > 0 ? (
          <Text color="warning" variant="caption">
            {t('readings:chart.limits')}
          </Text>
        ) : null}
        {outsideWords ? (
          <Row gap="xs">
            <View style={styles.outsideKey} />
            <Text color="danger" variant="caption">
              {outsideWords}
            </Text>
          </Row>
        ) : null}
      </Row>
    </Card>
  );
}

// All the dots of one kind are one path, so that years of readings make no more native views than a week's.
function Plot({ readings, field, limits }) {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [height, markHeight] = [HEIGHT * fontScale, MARK_HEIGHT * fontScale];
  // A meter's LO or HI is drawn at the end of what meters usually read.
  const plotted = ({ [field]: value }) =>
    typeof value === 'number' ? value : clamp(levelOf(value), ...MEASURES[field].likely);
  const marks = scaleMarks([...limits, ...readings.map(plotted)]);
  const [start, end] = [readings.at(-1).at, readings[0].at];

  const across = (at) => SIDE + (width - 2 * SIDE) * (end > start ? (at - start) / (end - start) : 0.5);
  const down = (value) => markHeight / 2 + ((height - markHeight) * (marks.at(-1) - value)) / (marks.at(-1) - marks[0]);
  const point = (reading) => `${across(reading.at).toFixed(1)} ${down(plotted(reading)).toFixed(1)}`;
  const rules = (values) => values.map((value) => `M0 ${down(value)}H${width}`).join('');
  const dots = (points) => points.map((place) => `M${place}h0.1`).join('');

  const series = readings.map(point);
  const outside = readings.filter((reading) => breachesOf(reading).some((breach) => breach.field === field)).map(point);
  const paths = [
    { d: rules(marks), stroke: colors.outline },
    { d: rules(limits), stroke: colors.warning, strokeDasharray: [5, 4], strokeWidth: 1.5 },
    { d: `M${series.join('L')}`, stroke: colors.primary, strokeWidth: 1.5 },
    { d: dots(series), stroke: colors.primary, strokeLinecap: 'round', strokeWidth: 5 },
    { d: dots(outside), stroke: colors.danger, strokeLinecap: 'square', strokeWidth: 8 },
  ];

  return (
    <Row align="stretch" gap="xs" style={{ height }}>
      <View style={styles.scale}>
        {marks.map((mark) => (
          <View key={mark} style={[styles.mark, { height: markHeight }]}>
            <Text tabular color="muted" variant="caption">
              {mark}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg height={height} width={width}>
          {paths.map((path, layer) =>
            path.d ? <Path key={layer} fill="none" strokeLinejoin="round" {...path} /> : null,
          )}
        </Svg>
      </View>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  scale: { alignItems: 'flex-end', flexDirection: 'column-reverse', justifyContent: 'space-between' },
  mark: { justifyContent: 'center' },
  plot: { flex: 1, overflow: 'hidden' },
  outsideKey: { backgroundColor: colors.danger, height: spacing.sm, width: spacing.sm },
}));
