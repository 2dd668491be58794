import { drugLabel } from '#domain/drugs/drug-label.js';
import { unitFor } from '#domain/medications/unit-words.js';
import { amountVaries } from '#domain/orders/ordered-amounts.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { readingLabel } from '#src/readings/reading-words.js';

export const amountLabel = (format, amount, unit) =>
  [format.number(amount), unitFor(amount, unit)].filter(Boolean).join(' ');

// Amounts that vary are not listed, since "500 / 850 mg" would read as a drug with two ingredients.
function amountsLabel(format, source) {
  const amount = source.dose ?? source.doseGiven;

  if (source.doseUpTo)
    return format.t('dosing:range', {
      least: format.number(amount),
      most: amountLabel(format, source.doseUpTo, source.unit),
    });
  if (source.slidingScale && !amount) return format.t('dosing:scale.name');
  if (amountVaries(source) && !amount) return format.t(source.steps ? 'orders:frequency.taper' : 'orders:varies.name');

  return amountLabel(format, amount, source.unit);
}

/** What a version orders, or what an entry says was given: "10 mg · oral". */
export const doseLabel = (format, source) => joinWithDots([amountsLabel(format, source), source.route]);

/** A time, with its day unless that is `day`. */
export const whenLabel = (format, at, today, day = today) =>
  format.date(at) === format.date(day) ? format.time(at) : `${format.nearDay(at, today)} ${format.time(at)}`;

export const holdLabel = (t, { kind, reason }) => [t(`medications:hold.${kind}`), reason].filter(Boolean).join(': ');

export const siteLabel = (t, { site }) => site && t(`fields:value.${site}`);

/** Such as "Blood sugar: 212 mg/dL · Left thigh". */
export const readingsAndSite = (t, { readingsTaken, site }) =>
  joinWithDots([...(readingsTaken ?? []).map((reading) => readingLabel(t, reading)), siteLabel(t, { site })]);

export const omissionLabel = (t, { reason, notes, readingsTaken }) =>
  joinWithDots([
    [reason !== 'other' && t(`fields:value.${reason}`), notes].filter(Boolean).join(': '),
    readingsAndSite(t, { readingsTaken }),
  ]);

/** What an addendum says of a patch, in the language of `format`. */
export const removalLabel = ({ t, dateTime }, { patchRemoved, patchRemovedAt, patchNotes }) =>
  [
    patchRemoved ? t('dosing:patch.removed', { when: dateTime(patchRemovedAt) }) : t('dosing:patch.notRemoved'),
    patchNotes,
  ]
    .filter(Boolean)
    .join('. ');

export const limitsLabel = (t, format, { minIntervalHours, maxPerDay, unit }) =>
  [
    minIntervalHours && t('medications:limits.interval', { hours: format.number(minIntervalHours) }),
    maxPerDay && t('medications:limits.maximum', { amount: amountLabel(format, maxPerDay, unit) }),
  ]
    .filter(Boolean)
    .join(' ');

/** Names an order so that two for one drug read differently: "Warfarin · 5 mg · 6:00 PM". */
export const orderLabel = (t, format, version) =>
  [
    drugLabel(version),
    amountsLabel(format, version),
    version.prn ? t('medications:asNeeded.title') : version.times.map(format.time).join(', '),
  ].join(' · ');

export const orderOptions = (orders) =>
  orders
    .filter(({ versions, archived }) => versions.length > 0 && !archived)
    .map(({ id, versions }) => ({ value: id, label: drugLabel(versions.at(-1)) }));
