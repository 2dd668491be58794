import toLower from 'lodash/toLower.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';

import { codesOf, concept, element, period, text, wordsOf } from './shapes.js';

const UNITS = new Map(
  Object.entries({ s: 'second', min: 'minute', h: 'hour', d: 'day', wk: 'week', mo: 'month', a: 'year' }),
);

const number = z.number();
const quantity = element({ value: number, comparator: text, unit: text, code: text });
const range = element({ low: quantity, high: quantity });
const ratio = element({ numerator: quantity, denominator: quantity });

export const dosage = element({
  sequence: number,
  text,
  patientInstruction: text,
  additionalInstruction: z.array(concept),
  asNeededBoolean: z.boolean(),
  asNeededCodeableConcept: concept,
  route: concept,
  site: concept,
  doseAndRate: z.array(
    element({
      type: concept,
      doseQuantity: quantity,
      doseRange: range,
      rateQuantity: quantity,
      rateRange: range,
      rateRatio: ratio,
    }),
  ),
  maxDosePerPeriod: ratio,
  maxDosePerAdministration: quantity,
  maxDosePerLifetime: quantity,
  timing: element({
    code: concept,
    event: z.array(text),
    repeat: element({
      boundsPeriod: period,
      boundsDuration: quantity,
      boundsRange: range,
      count: number,
      countMax: number,
      duration: number,
      durationMax: number,
      durationUnit: text,
      frequency: number,
      frequencyMax: number,
      period: number,
      periodMax: number,
      periodUnit: text,
      dayOfWeek: z.array(text),
      timeOfDay: z.array(text),
      when: z.array(text),
      offset: number,
    }),
  }),
});

const joinNonEmpty = (parts, separator) => parts.filter(Boolean).join(separator);
const after = (label, words) => words && `${label} ${words}`;
const conceptText = (coded) => wordsOf(coded) ?? codesOf(coded)[0];
const amount = (of) =>
  of?.value != null && joinNonEmpty([`${of.comparator ?? ''}${of.value}`, of.unit ?? of.code], ' ');
const per = (of) => of && joinNonEmpty([amount(of.numerator), amount(of.denominator)], ' per ');
const between = (low, high) => joinNonEmpty([after('from', low), after(low ? 'to' : 'up to', high)], ' ');
const span = (of) => of && between(amount(of.low), amount(of.high));
const formatCount = (low, high, noun) =>
  low && `${joinNonEmpty([low, high], ' to ')} ${noun}${(high ?? low) === 1 ? '' : 's'}`;
const formatTime = (low, high, unit) => formatCount(low, high, UNITS.get(unit) ?? 'unstated unit');

function timingOf({ code, event, repeat }) {
  const { frequency, frequencyMax, periodMax, periodUnit, boundsPeriod, ...rest } = repeat ?? {};
  const interval = formatTime(rest.period, periodMax, periodUnit);

  return [
    conceptText(code),
    joinNonEmpty(
      [formatCount(frequency, frequencyMax, 'time'), after('every', interval && interval.replace(/^1 (?!to)/, ''))],
      ' ',
    ),
    after('each time for', formatTime(rest.duration, rest.durationMax, rest.durationUnit)),
    after('on', joinNonEmpty([...(event ?? []), ...(rest.dayOfWeek ?? [])], ', ')),
    after('at', joinNonEmpty([...(rest.timeOfDay ?? []), ...(rest.when ?? [])], ', ')),
    after('offset', formatCount(rest.offset, null, 'minute')),
    after('for', amount(rest.boundsDuration)),
    after('lasting', span(rest.boundsRange)),
    after('in all', formatCount(rest.count, rest.countMax, 'time')),
    between(boundsPeriod?.start, boundsPeriod?.end),
  ];
}

export const isAsNeeded = (step) => (step.asNeededCodeableConcept ? true : step.asNeededBoolean);

// Epic states one dose three times: as calculated, as the amount to hand over, and as ordered. Only the ordered one is
// kept. Without one, each is given with its type, so that they do not read as doses to add up.
function amountsText(label, { doseAndRate }, wordsFor) {
  const stated = (doseAndRate ?? []).filter(wordsFor);
  const ordered = stated.filter(({ type }) => [...codesOf(type), wordsOf(type)].map(toLower).includes('ordered'));
  const kept = uniqBy(ordered.length > 0 ? ordered : stated, wordsFor);
  const withType = (of) => joinNonEmpty([wordsFor(of), kept.length > 1 && conceptText(of.type)], ' ');

  return after(label, kept.map(withType).join(', also stated as '));
}

function stepText(step) {
  const written = new Set([step.text, step.patientInstruction, ...(step.additionalInstruction ?? []).map(conceptText)]);
  const words = joinNonEmpty([...written], '; ');
  const coded = joinNonEmpty(
    [
      amountsText('dose', step, (of) => amount(of.doseQuantity) || span(of.doseRange)),
      amountsText('rate', step, (of) => amount(of.rateQuantity) || span(of.rateRange) || per(of.rateRatio)),
      conceptText(step.route),
      conceptText(step.site),
      ...timingOf(step.timing ?? {}),
      isAsNeeded(step) && joinNonEmpty(['as needed', after('for', conceptText(step.asNeededCodeableConcept))], ' '),
      after('at most', per(step.maxDosePerPeriod)),
      after('each dose at most', amount(step.maxDosePerAdministration)),
      after('in a lifetime at most', amount(step.maxDosePerLifetime)),
    ],
    '; ',
  );

  if (!words || words.toLowerCase().includes(coded.toLowerCase())) return words || coded;

  return `${words} (${coded})`;
}

// One line for each step, so a taper stays a taper: the prescriber's words, then whatever the coded elements state.
export const dosageLines = (steps) =>
  steps
    .toSorted((one, other) => (one.sequence ?? 0) - (other.sequence ?? 0))
    .map(stepText)
    .filter(Boolean);
