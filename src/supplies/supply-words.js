import { wasteConfirmedBy } from '#domain/supplies/witnesses.js';
import { amountLabel } from '#src/medications/dose-words.js';

export const SUPPLY_ICONS = {
  count: 'counter',
  received: 'package-variant-plus',
  wasted: 'delete-outline',
  sentAway: 'export',
  witnessed: 'eye-check-outline',
  dose: 'pill',
};

/** Only a supervisor reads the number of days, since it would tell a counter how many tablets to expect. */
export function lowLabel(t, daysLeft, isSupervisor) {
  if (daysLeft === 0) return t('supplies:low.underADay');

  return isSupervisor ? t('supplies:low.days', { count: daysLeft }) : t('supplies:low.aWeekOrLess');
}

/** How a count came out, as in "2 tablets short". */
export function differenceLabel(t, format, { opensLedger, difference }, unit) {
  if (opensLedger) return t('supplies:result.first');
  if (difference == null) return t('supplies:result.unchecked');
  if (difference === 0) return t('supplies:result.matches');

  const amount = amountLabel(format, Math.abs(difference), unit);

  return difference < 0 ? t('supplies:result.short', { amount }) : t('supplies:result.over', { amount });
}

export const confirmedLabel = (t, { confirmedBy }) =>
  confirmedBy?.length > 0
    ? t('supplies:result.confirmed', { names: confirmedBy.join(', ') })
    : t('supplies:result.unconfirmed');

/** Who bears out waste or a witness's record of it, going by the order's `entries`. */
export function witnessLabel(t, entry, entries) {
  const names = (
    entries.some(({ id }) => id === entry.id) ? wasteConfirmedBy(entry, entries) : entry.confirmedBy
  )?.join(', ');

  return t(`supplies:witness.${entry.entryType}.${names ? 'confirmed' : 'unconfirmed'}`, { names });
}
