import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { dayOf, timeOf } from '#domain/calendar/days.js';
import { instantsAt, parseTime } from '#domain/typing/typed-dates.js';
import { DateInput } from '#src/components/date-input.jsx';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Pair } from '#src/components/layout/pair.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { Text } from '#src/components/text.jsx';
import { TimeInput } from '#src/components/time-input.jsx';
import { problemWith } from '#src/components/typed-input.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useDateParser } from '#src/hooks/use-date-parser.js';
import { useToday } from '#src/hooks/use-today.js';

import { useField } from './use-field.js';

/**
 * A date and a time in the agency's zone. The value is epoch milliseconds, or null while it is blank. While the two do
 * not make an instant it is `{ day, time }` as JSON, which a draft keeps and the schema refuses. An `optional` field
 * starts with no date, so a date without a time was typed on purpose and gets an error instead of being dropped.
 *
 * @param {import('./use-field.js').FieldProps} props
 * @param {string} [props.defaultDay] The date that a typed time gets, by default today.
 */
export function DateTimeField({ defaultDay, ...props }) {
  const { t } = useTranslation();
  const { timezone } = useAccount().agency;
  const today = useToday();
  const parseDay = useDateParser();
  const [typed, setTyped] = useState(null);
  const usualDay = defaultDay ?? today;
  const blankDay = props.optional ? null : usualDay;

  function halvesOf(value) {
    if (typeof value === 'number') return { day: dayOf(value, timezone), time: timeOf(value, timezone) };

    return value ? JSON.parse(value) : { day: typed ? typed.day : blankDay, time: null };
  }

  function read({ day, time }) {
    const unreadable = problemWith(day, parseDay) ?? problemWith(time, parseTime);

    if (!time) return { instants: [], problem: props.optional && day ? 'validation:typed.dateWithoutTime' : undefined };
    if (unreadable || !day) return { instants: [], problem: unreadable ?? 'validation:typed.notADate' };
    const instants = instantsAt(day, time, timezone);

    return { instants, problem: instants.length ? undefined : 'validation:typed.skippedTime' };
  }

  const { value, change, onBlur, frame, rest } = useField(props, (entered) => read(halvesOf(entered)).problem);
  const { label, invalid } = rest;
  const halves = halvesOf(value);
  const [first, second] = read(halves).instants;

  function changeHalf(half) {
    const next = { ...halves, ...half };

    // Typing a time fills in a missing date. Clearing the time of an optional field clears that date again.
    if (half.time && !next.day) next.day = usualDay;
    if (halves.time && !next.time && next.day === usualDay) next.day = blankDay;
    setTyped(next);
    change(next.time || (props.optional && next.day) ? (read(next).instants[0] ?? JSON.stringify(next)) : null);
  }

  return (
    <FieldFrame {...frame}>
      <Pair>
        <DateInput
          invalid={invalid}
          label={t('common:form.datePart', { label })}
          value={halves.day}
          onBlur={halves.time ? onBlur : undefined}
          onChange={(day) => changeHalf({ day })}
        />
        <TimeInput
          invalid={invalid}
          label={t('common:form.timePart', { label })}
          value={halves.time}
          onBlur={onBlur}
          onChange={(time) => changeHalf({ time })}
        />
      </Pair>
      {second ? (
        <>
          <Text variant="detail">{t('common:form.repeatedTime')}</Text>
          <Segmented
            label={t('common:form.repeatedTime')}
            options={[
              { value: first, label: t('common:form.beforeChange') },
              { value: second, label: t('common:form.afterChange') },
            ]}
            value={value >= second ? second : first}
            onChange={change}
          />
        </>
      ) : null}
    </FieldFrame>
  );
}
