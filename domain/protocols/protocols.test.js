import { describe, expect, test } from 'vitest';

import { HOUR, MINUTE } from '../calendar/days.js';
import { asNeededGiven, callsForLowSugarSteps, dosesForStep, protocolsOf, stepText } from './protocols.js';
import { callouts, dosesFrom, lacksDose, nextCallout, reportedDoses, stepsAt, timedSeconds } from './seizure-timer.js';

const START = Date.UTC(2027, 0, 8, 14, 0, 40);
const steps = [0, 5, 5, 10].map((minute, index) => ({ minute, text: 'abcd'[index] }));
const timer = { startedAt: START, stoppedAt: null, steps };

describe('the seizure timer', () => {
  test.each([
    [-HOUR, '', 'a', 'bcd'],
    [0, '', 'a', 'bcd'],
    [5 * MINUTE - 1, '', 'a', 'bcd'],
    [5 * MINUTE, 'a', 'bc', 'd'],
    [HOUR, 'abc', 'd', ''],
  ])('after %i ms has "%s" behind it, "%s" to do and "%s" to come', (elapsed, ...expected) => {
    const { earlier, current, coming } = stepsAt(timer, START + elapsed);

    expect([earlier, current, coming].map((group) => group.map(({ text }) => text).join(''))).toEqual(expected);
  });

  test('has nothing to do before its first step', () => {
    expect(stepsAt({ ...timer, steps: steps.slice(3) }, START)).toEqual({
      earlier: [],
      current: [],
      coming: [steps[3]],
    });
  });

  test('calls out a minute once, however many steps it has', () => {
    expect(callouts(timer).map(({ minute }) => minute)).toEqual([0, 5, 10]);
    expect(nextCallout(timer, START + 5 * MINUTE)).toEqual({ minute: 10, at: START + 10 * MINUTE });
    expect(nextCallout(timer, START + 10 * MINUTE)).toBeUndefined();
  });

  test('gives the seconds that it showed, and at least one', () => {
    expect([425_900, 200, -HOUR].map((ms) => timedSeconds({ ...timer, stoppedAt: START + ms }))).toEqual([425, 1, 1]);
  });

  test('counts the as-needed doses given from its first minute until shortly after it stopped', () => {
    const stopped = { ...timer, stoppedAt: START + 7 * MINUTE };
    const entries = Object.entries({
      later: { givenAt: START + HOUR },
      recordedAfterwards: { givenAt: START + 9 * MINUTE },
      typedMinute: { givenAt: START - 40_000 },
      before: { givenAt: START - MINUTE },
      voided: { voided: true },
      refused: { status: 'refused' },
      scheduled: { slotId: 'slot' },
    }).map(([id, fields]) => ({ id, status: 'given', givenAt: START, ...fields }));
    const doses = asNeededGiven(entries, dosesFrom(stopped));

    expect(reportedDoses(stopped, doses, []).map(({ id }) => id)).toEqual(['typedMinute', 'recordedAfterwards']);
  });

  const withRescue = { ...timer, stoppedAt: START + 7 * MINUTE, steps: [{ minute: 5, orderId: 'spray' }] };

  test('takes a dose that is recorded hours afterwards as the answer to its step', () => {
    const entry = { orderId: 'spray', status: 'given', givenAt: START + 2 * HOUR };
    const doses = asNeededGiven([entry], dosesFrom(withRescue));

    expect(lacksDose(withRescue, doses, { done: [true], seizureSeconds: 420 })).toBe(false);
    expect(reportedDoses(withRescue, doses, [true])).toEqual([entry]);
  });

  test.each([
    [299, false, false],
    [299, true, true],
    [300, false, true],
  ])('after %i seconds, with the rescue step ticked: %s, lacks a dose: %s', (seizureSeconds, ticked, lacks) => {
    expect(lacksDose(withRescue, [], { done: [ticked], seizureSeconds })).toBe(lacks);
  });
});

test('a first dose does not answer the step that offers a second, and no dose is hidden', () => {
  const twice = [{ orderId: 'rescue' }, { orderId: null }, { orderId: 'rescue' }];
  const doses = ['other', 'rescue', 'rescue', 'rescue'].map((orderId, id) => ({ id, orderId }));
  const idsFor = (count) => twice.map((step) => dosesForStep(step, twice, doses.slice(0, count)).map(({ id }) => id));

  expect(idsFor(2)).toEqual([[1], [], []]);
  expect(idsFor(4)).toEqual([[1], [], [2, 3]]);
});

test.each([
  ['under the limit', {}, true],
  ['at the limit', { glucose: 70 }, false],
  ['over the highest', { glucose: 300 }, false],
  ['with no limit', { limits: null }, false],
  ['that is voided', { voided: true }, false],
  ['of five hours ago', { at: START - 5 * HOUR }, false],
])('a glucose reading %s and the steps for low sugar', (name, fields, expected) => {
  const reading = { readingType: 'glucose', glucose: 54, at: START, limits: { glucoseLow: 70, glucoseHigh: 250 } };

  expect(callsForLowSugarSteps({ ...reading, ...fields }, START)).toBe(expected);
});

test('a step is in Spanish only where a supervisor wrote it so', () => {
  const step = { text: 'Call', spanish: 'Llame' };

  expect([stepText(step, 'es'), stepText(step, 'en'), stepText({ text: 'Call' }, 'es')]).toEqual([
    'Llame',
    'Call',
    'Call',
  ]);
});

test('a client has only the protocols with steps', () => {
  expect(protocolsOf({ seizureSteps: [], lowSugarSteps: null, bowelSteps: steps })).toEqual(['bowel']);
});
