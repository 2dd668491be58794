import { makeStyles, useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '#src/components/choice-chip.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useFormat } from '#src/hooks/use-format.js';

/** A Table's filters with their counts, from what `useTable` gave. One that keeps no row is offered only if it is `always`. */
export function TableFilters({ table: { counted, chosen, choose }, total, asFigures }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const offered = counted.filter(({ value, count, always }) => always || count > 0 || value === chosen);

  if (total === 0 || offered.length === 0) return null;

  return (
    <Row wrap aria-label={t('desk:table.show')} role="radiogroup" style={styles.filters}>
      {[{ value: null, label: t('common:all'), count: total }, ...offered].map((filter) => {
        const { value, label, count } = filter;
        const choice = {
          chosen: value === chosen,
          label: t('desk:table.filter', { label, number: count }),
          onPress: () => choose(value),
        };

        return asFigures ? <Figure key={value} filter={filter} {...choice} /> : <ChoiceChip key={value} {...choice} />;
      })}
    </Row>
  );
}

function Figure({ filter: { label: title, count, tone }, chosen, label, onPress }) {
  const styles = useStyles();
  const format = useFormat();
  const { color, tint } = useTheme().theme.tones[count > 0 && tone] ?? {};

  return (
    <Touchable
      aria-checked={chosen}
      label={label}
      role="radio"
      style={[styles.figure, tint && { backgroundColor: tint, borderColor: tint }, chosen && styles.chosen]}
      onPress={onPress}
    >
      <Text color={chosen ? 'onEvening' : (color ?? 'muted')} numberOfLines={1} variant="caption">
        {title}
      </Text>
      <Text color={chosen ? 'onEvening' : (color ?? 'text')} variant="figure">
        {format.number(count)}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  filters: { flexBasis: 320, flexGrow: 1, flexShrink: 1, minHeight: sizes.control },
  figure: {
    borderColor: colors.outline,
    borderRadius: radius.card,
    borderWidth: 1,
    flexBasis: 0,
    flexGrow: 1,
    maxWidth: 180,
    minWidth: 'max-content',
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
