import round from 'lodash/round.js';

import { foldName } from './fold-text.js';
import { parseNumber } from './typed-numbers.js';

const GLYPHS = { '½': ' 1/2', '¼': ' 1/4', '¾': ' 3/4', '⅓': ' 1/3', '⅔': ' 2/3' };
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) *[/⁄] *(\d+)$/;
const STRENGTH = /^([\d.,]+) ?(mcg|mg|g)(?: ?\/ ?([\d.,]*) ?(ml))?$/;
const MILLIGRAMS = new Map([
  ['mcg', 0.001],
  ['mg', 1],
  ['g', 1000],
]);

/** Reads a typed dose, fractions included. It gives { value }, null for blank text, or { cause }. */
export function parseDose(typed) {
  const [, whole = 0, above, below] = FRACTION.exec(typed.replace(/[½¼¾⅓⅔]/, (glyph) => GLYPHS[glyph]).trim()) ?? [];

  if (!above) return parseNumber(typed);

  // "11/2" may be a hurried "1 1/2", and "5/325" is a strength.
  return Number(above) < Number(below) && Number(below) <= 10
    ? { value: round(Number(whole) + above / below, 4) }
    : { cause: 'ambiguousFraction' };
}

const unitOf = (unit) =>
  foldName(unit ?? '')
    .replace(/(\(s\)|s)$/, '')
    .replace(/^[µμu]g$/, 'mcg');

export const sameUnit = (one, other) => unitOf(one) === unitOf(other);

// The milligrams in one unit of a dose, or NaN where neither the unit nor the strength tells.
function milligramsIn({ unit, strength }) {
  if (MILLIGRAMS.has(unitOf(unit))) return MILLIGRAMS.get(unitOf(unit));

  const [, amount, mass, volume, liquid] = STRENGTH.exec(foldName(strength ?? '')) ?? [];

  if (!amount || Boolean(liquid) !== (unitOf(unit) === 'ml')) return NaN;

  return (parseNumber(amount).value * MILLIGRAMS.get(mass)) / parseNumber(volume || '1').value;
}

/*
 * What an entry made under version `from` comes to in the unit of version `to`: two 325 mg tablets are 650 mg. Where the
 * units cannot be compared, a full dose of the one counts as a full dose of the other.
 */
export function amountIn(entry, from, to) {
  const unit = entry.unit || from.unit;
  const ratio = milligramsIn({ unit, strength: from.strength }) / milligramsIn(to);

  if (ratio > 0 && Number.isFinite(ratio)) return entry.doseGiven * ratio;
  if (sameUnit(unit, to.unit)) return entry.doseGiven;

  return sameUnit(unit, from.unit) ? (entry.doseGiven / from.dose) * to.dose : to.dose;
}
