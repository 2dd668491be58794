import fc from 'fast-check';
import range from 'lodash/range.js';
import { expect, test } from 'vitest';

import { hasEnoughInk, MOST_PATH_LENGTH, PATH_PATTERN, pathOf, withNewStroke, withPoint } from './strokes.js';

const draw = (...lines) =>
  lines.reduce((strokes, [first, ...rest]) => rest.reduce(withPoint, withNewStroke(strokes, first)), []);
const line = (text) => text.split(' ').map((point) => point.split(',').map(Number));

test('strokes are stored in whole steps, inside the pad, and a tap is a dot', () => {
  expect(pathOf(draw(line('20.4,90 21,91 60,60 500,-30'), line('7,8')))).toBe('M20 90l40-30 340-60M7 8l0 0');
});

test('a small cross is a signature, and a stray touch is not', () => {
  expect(hasEnoughInk(draw(line('10,10 25,25'), line('25,10 10,25')))).toBe(true);
  expect(hasEnoughInk(draw(line('10,10 16,12'), line('200,100')))).toBe(false);
  expect(hasEnoughInk([])).toBe(false);
});

test('a finger that stays down while the pad is cleared draws nothing', () => {
  expect(withPoint([], [10, 10])).toEqual([]);
});

test('a long scribble is thinned out to fit, and keeps its last stroke', () => {
  const scribble = range(3000).map((step) => [(step * 37) % 400, (step * 11) % 200]);
  const path = pathOf(draw(scribble, line('5,5 50,50')));

  expect(path.length).toBeLessThanOrEqual(MOST_PATH_LENGTH);
  expect(path).toMatch(/M5 5l45 45$/);
});

test('whatever is drawn can be stored', () => {
  const point = fc.tuple(fc.integer({ min: -50, max: 450 }), fc.integer({ min: -50, max: 250 }));
  const lines = fc.array(fc.array(point, { minLength: 1, maxLength: 9 }), {
    minLength: 1,
    maxLength: 400,
    size: 'max',
  });

  fc.assert(
    fc.property(lines, (drawn) => {
      const path = pathOf(draw(...drawn));

      expect(path).toMatch(PATH_PATTERN);
      expect(path.length).toBeLessThanOrEqual(MOST_PATH_LENGTH);
    }),
    { seed: 20, numRuns: 40 },
  );
});
