import { foldName } from '../typing/fold-text.js';

export const MILLIGRAMS_IN = new Map(Object.entries({ mcg: 0.001, mg: 1, g: 1000 }));

const NUMBER = String.raw`(?:\d[\d,]*)?\.?\d+`;
// "500 mg", or a combination's "5-325 mg" and "5/325". A number that is followed by "ml" is a volume.
const AMOUNT = new RegExp(String.raw`(${NUMBER}) ?(mcg|mg|g)?(?![a-z\d])`, 'g');
const VOLUME = new RegExp(String.raw`(?:/|\b(?:per|in|por|en)\b) ?(${NUMBER})? ?(?:ml|cc)\b`, 'g');
const RELEASE_HOURS = /(^|[^/\d ]) ?\b(8|12|24)[ -]?(h|hr|hour)s?\b/g;
const PER_PIECE = /(\/|\b(per|por)\b) ?(tab|cap|comprimido|puff|spray|actuat|packet|supp)[a-z]*/g;
// Rates, percentages, counts, multiples and other measures do not say how many milligrams are in a tablet or
// millilitre.
const OTHER_MEASURE =
  /%|[ (][1-4] ?(tab|cap|pill)|[x×*#] ?\d|\d ?[x×*](?![a-z])|\/ ?[\d.]* ?(h|hr|kg|g|l|day|tsp)\b|\b(per|por|units?|unt|iu|meq|ml|to|or|half|media)\b/;

// "1.000 mg" and "1,250 g" could each be read a thousandfold wrong, so they are not read.
function readNumber(text, unit) {
  if (/^[1-9]\d{0,2}\.\d\d0$/.test(text)) return NaN;
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(text)) return unit === 'g' ? NaN : Number(text.replace(/,/g, ''));

  return Number(text.replace(',', '.'));
}

/**
 * @typedef {object} Strength
 * @property {number[]} amounts Each number that it states, in milligrams: one for a single drug, more for a combination.
 * @property {number | null} millilitres The volume that contains the amounts, or null for a tablet or other piece.
 * @property {boolean} hasUnit False for bare numbers, as in "Norco 5-325", which mean something only beside a known product.
 */

/** Reads a strength such as "1,000 mg", "500 mg ER tablet" or "160 mg/5 mL". It gives null rather than guess. */
export function readStrength(text) {
  const spelled = foldName(text ?? '')
    .replace(/[µμ]g|\bug\b|micrograms?/g, 'mcg')
    .replace(/milligrams?|mgs\b/g, 'mg')
    .replace(/(\d ?)(grams?|gm)\b/g, '$1g')
    .replace(RELEASE_HOURS, '$1 ')
    .replace(PER_PIECE, ' ');
  const volumes = [...spelled.matchAll(VOLUME)].map(([, volume = '1']) => readNumber(volume));
  const rest = spelled.replace(VOLUME, ' ');
  const found = [...rest.matchAll(AMOUNT)];

  if (found.length === 0 || OTHER_MEASURE.test(rest) || /\d/.test(rest.replace(AMOUNT, ''))) return null;

  const amounts = found.map(([, number], index) => {
    const unit = found.slice(index).find((match) => match[2])?.[2] ?? 'mg';

    return readNumber(number, unit) * MILLIGRAMS_IN.get(unit);
  });
  const readable = [...amounts, ...volumes].every((value) => value > 0) && new Set(volumes).size <= 1;

  return readable ? { amounts, millilitres: volumes[0] ?? null, hasUnit: Boolean(found.at(-1)[2]) } : null;
}

/** The strength that an order's version states. When the field is blank, the drug's name often includes the strength. */
export const statedStrength = ({ strength, drugName }) => readStrength(strength || drugName);
