import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { cellLines, SIGNS, signTitle } from '#src/medications/grid-signs.js';

/** Explains the initials and the signs that a month's grid uses. */
export function GridLegend({ grid: { rows, legend }, complete }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const cells = rows.flatMap((row) => row.cells).filter(Boolean);
  const used = new Set(cells.flatMap((cell) => cellLines(cell, complete).map(({ name }) => name)));
  const pairs = [
    ...legend.map(({ initials, name }) => [initials, name]),
    ...Object.entries(SIGNS).flatMap(([name, sign]) => (used.has(name) ? [[sign, signTitle(t, name)]] : [])),
  ];

  return (
    <Row wrap gap="md" style={styles.legend}>
      {pairs.map(([sign, meaning]) => (
        <Text key={sign} style={styles.pair} variant="detail">
          <Text variant="label">{sign}</Text> {meaning}
        </Text>
      ))}
      <Text style={styles.hint} variant="detail">
        {t('orders:grid.legendHint')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  legend: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg, rowGap: 0 },
  pair: { maxWidth: '100%' },
  hint: { width: '100%' },
}));
