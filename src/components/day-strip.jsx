import { makeStyles } from '@rneui/themed';
import upperFirst from 'lodash/upperFirst.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays, daysFrom, FIRST_DAY, LAST_DAY, startOfWeek } from '#domain/calendar/days.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { sentence } from '#src/i18n/sentence.js';

import { Button } from './button.jsx';
import { IconButton } from './icon-button.jsx';
import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

const TEXT_SCALE = 1.3;

/**
 * The agency's week around the chosen day. Days are `YYYY-MM-DD`. React Native Elements has no calendar.
 *
 * @param {object} props
 * @param {string} props.value
 * @param {string} [props.min]
 * @param {string} [props.max]
 * @param {(day: string) => void} props.onChange
 */
export function DayStrip({ value, min = FIRST_DAY, max = LAST_DAY, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const first = startOfWeek(value, useAccount().agency.weekStart);
  const last = addDays(first, 6);

  function move(days) {
    const day = addDays(value, days);

    if (day < min) onChange(min);
    else onChange(day > max ? max : day);
  }

  return (
    <View>
      <View style={styles.row}>
        <Text style={styles.month} variant="strong">
          {upperFirst(format.month(value))}
        </Text>
        {value === today ? null : (
          <Button compact title={t('common:today')} variant="clear" onPress={() => onChange(today)} />
        )}
        <IconButton
          disabled={first <= min}
          icon="chevron-left"
          label={t('common:days.earlier')}
          onPress={() => move(-7)}
        />
        <IconButton
          disabled={last >= max}
          icon="chevron-right"
          label={t('common:days.later')}
          onPress={() => move(7)}
        />
      </View>
      <View aria-label={format.month(value)} role="radiogroup" style={styles.row}>
        {daysFrom(first, last).map((day) => (
          <Touchable
            key={day}
            aria-checked={day === value}
            disabled={day < min || day > max}
            label={sentence([day === today && t('common:today'), format.longDay(day)])}
            role="radio"
            style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
            onPress={() => onChange(day)}
          >
            <Text color={day === value ? 'onEvening' : 'muted'} maxFontSizeMultiplier={TEXT_SCALE} variant="caption">
              {format.weekday(day)}
            </Text>
            <Text
              tabular
              color={day === value ? 'onEvening' : 'text'}
              maxFontSizeMultiplier={TEXT_SCALE}
              variant="heading"
            >
              {Number(day.slice(8))}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  row: { alignItems: 'center', flexDirection: 'row' },
  month: { flex: 1 },
  day: { alignItems: 'center', borderRadius: radius.card, flex: 1, paddingVertical: spacing.sm },
  today: { backgroundColor: colors.primaryTint },
  chosen: { backgroundColor: colors.primary },
}));
