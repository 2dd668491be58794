import clamp from 'lodash/clamp.js';
import sum from 'lodash/sum.js';

/*
 * A signature is stored as an SVG path in a box of the size PAD. Each stroke is a move to its first point and then relative
 * lines, in whole numbers: "M20 90l4-3 5 0". The app and the audit packet draw that text as it is.
 */
export const PAD = { width: 400, height: 200 };
export const MOST_PATH_LENGTH = 6000;
export const PATH_PATTERN = /^(M\d{1,3} \d{1,3}l-?\d{1,3}([ -]\d{1,3})+)+$/;

// So many strokes always fit in MOST_PATH_LENGTH once each is thinned out to its two ends.
const MOST_STROKES = 200;
const SMALLEST_STEP = 3;
// A small cross is enough, since that is how some people sign. A stray touch is not.
const LEAST_INK = 30;

/** @typedef {[x: number, y: number][]} Stroke */

const steps = (stroke) => stroke.slice(1).map(([x, y], index) => [x - stroke[index][0], y - stroke[index][1]]);

const inPad = ([x, y]) => [clamp(Math.round(x), 0, PAD.width), clamp(Math.round(y), 0, PAD.height)];

/** The strokes once a finger has come down at `point`. */
export const withNewStroke = (strokes, point) =>
  strokes.length < MOST_STROKES ? [...strokes, [inPad(point)]] : strokes;

/** The strokes once the finger has moved on to `point`. */
export function withPoint(strokes, point) {
  const stroke = strokes.at(-1);

  if (!stroke) return strokes;

  const [step] = steps([stroke.at(-1), inPad(point)]);

  return Math.hypot(...step) < SMALLEST_STEP ? strokes : [...strokes.slice(0, -1), [...stroke, inPad(point)]];
}

export const hasEnoughInk = (strokes) => sum(strokes.flatMap(steps).map((step) => Math.hypot(...step))) >= LEAST_INK;

// A line of no length is drawn as a dot.
const strokePath = (stroke) => `M${stroke[0].join(' ')}l${steps(stroke).flat().join(' ').replace(/ -/g, '-') || '0 0'}`;

const thinned = (stroke) => stroke.filter((point, index) => index % 2 === 0 || index === stroke.length - 1);

/**
 * The text that is stored for these strokes. A very long signature loses detail, and never its end.
 *
 * @param {Stroke[]} strokes
 */
export function pathOf(strokes) {
  const path = strokes.map(strokePath).join('');

  return path.length > MOST_PATH_LENGTH ? pathOf(strokes.map(thinned)) : path;
}
