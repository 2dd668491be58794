import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { daysBetween } from '#domain/calendar/days.js';
import { periods } from '#domain/calendar/periods.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useDateParser } from '#src/hooks/use-date-parser.js';
import { useToday } from '#src/hooks/use-today.js';

import { DateInput } from './date-input.jsx';
import { FieldFrame } from './field-frame.jsx';
import { FilterChips } from './filter-chips.jsx';
import { Column } from './layout/column.jsx';
import { Pair } from './layout/pair.jsx';
import { problemWith } from './typed-input.jsx';

const CUSTOM = 'custom';
const USUAL = ['thisWeek', 'lastWeek', 'last30'];

/**
 * Chooses a period from presets or by two typed dates.
 *
 * @param {object} props
 * @param {{ from: string, to: string }} props.value To start on a preset, take its value from `periods`.
 * @param {string[]} [props.presets] Keys of `periods` in domain/calendar/periods.js.
 * @param {number} [props.maxDays]
 * @param {(range: object) => void} props.onChange Gets only a period that is in order and within `maxDays`.
 * @param {(unfinished: boolean) => void} [props.onUnfinished] Gets true while the typed dates are no such period, so
 *   that `value` is not what the fields show.
 * @param {boolean} [props.showErrors] Shows the error in the typed dates even while a field has the focus.
 */
export function DateRange({ value, presets = USUAL, maxDays = 366, showErrors = false, onChange, onUnfinished }) {
  const { t } = useTranslation();
  const today = useToday();
  const { weekStart } = useAccount().agency;
  const [picked, setPicked] = useState(null);
  const rangeOf = (preset) => periods[preset](today, weekStart);
  const fits = (preset) =>
    preset === CUSTOM || (rangeOf(preset).from === value.from && rangeOf(preset).to === value.to);
  const chosen = [picked, ...presets, CUSTOM].filter(Boolean).find(fits);
  const options = presets.map((preset) => ({ value: preset, label: t(`common:range.presets.${preset}`) }));

  function pick(preset, range) {
    setPicked(preset);
    if (range) onChange(range);
  }

  return (
    <Column gap="md">
      <FilterChips
        label={t('common:range.label')}
        options={[...options, { value: CUSTOM, label: t('common:range.custom') }]}
        value={chosen}
        onChange={(preset) => pick(preset, preset === CUSTOM ? null : rangeOf(preset))}
      />
      {chosen === CUSTOM ? (
        <Ends
          maxDays={maxDays}
          showErrors={showErrors}
          value={value}
          onChange={(range) => pick(CUSTOM, range)}
          onUnfinished={onUnfinished}
        />
      ) : null}
    </Column>
  );
}

function Ends({ value, maxDays, showErrors, onChange, onUnfinished }) {
  const { t } = useTranslation();
  const parse = useDateParser();
  const [unfinished, setUnfinished] = useState(null);
  const [editing, setEditing] = useState(false);
  const ends = unfinished ?? value;
  const isUnfinished = unfinished !== null;

  useEffect(() => {
    onUnfinished?.(isUnfinished);

    return () => onUnfinished?.(false);
  }, [isUnfinished, onUnfinished]);

  function problemOf({ from, to }) {
    if (!from || !to) return 'validation:required';
    const unreadable = problemWith(from, parse) ?? problemWith(to, parse);

    if (unreadable) return unreadable;
    if (to < from) return 'validation:endBeforeStart';

    return daysBetween(from, to) >= maxDays ? t('validation:rangeTooLong', { days: maxDays }) : undefined;
  }

  function change(end, day) {
    const next = { from: ends.from, to: ends.to, [end]: day };
    const problem = problemOf(next);

    setUnfinished(problem ? next : null);
    if (!problem) onChange(next);
  }

  return (
    <FieldFrame error={unfinished && (showErrors || !editing) ? problemOf(unfinished) : undefined}>
      <Pair>
        {[
          ['from', t('common:range.from')],
          ['to', t('common:range.to')],
        ].map(([end, label]) => (
          <FieldFrame key={end} label={label}>
            <DateInput
              label={label}
              value={ends[end]}
              onBlur={() => setEditing(false)}
              onChange={(day) => change(end, day)}
              onFocus={() => setEditing(true)}
            />
          </FieldFrame>
        ))}
      </Pair>
    </FieldFrame>
  );
}
