import { describe, expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '../calendar/days.js';
import { pastValuesAfter } from '../clients/past-set-up.js';
import { clientVisits } from '../groups/client-visits.js';
import {
  asksForSignature,
  correctedSince,
  isReadyToSign,
  lacksSignature,
  newSignature,
  signatureOf,
  signedBeforeReturning,
  timesToSign,
} from './visit-signatures.js';

const NINE = Date.UTC(2026, 5, 9, 9);
const NOON = NINE + 3 * HOUR;
const program = { signaturesFrom: NINE - DAY };
const visit = {
  id: 'v',
  clientId: 'mei',
  userId: 'maria',
  status: 'closed',
  inAt: NINE + 20_000,
  outAt: NOON + 40_000,
};
const signed = { ...newSignature(visit, { signedBy: 'client' }), createdAt: 1 };
const asleep = { ...newSignature(visit, { signedBy: 'nobody', cannotSignReason: 'asleep' }), createdAt: 2 };
const housemate = (stays, house = visit) =>
  clientVisits([house], [{ id: 'a', visitId: 'v', clientId: 'jose', stays }])[1];

test('a visit goes by whether its program was asking when it began', () => {
  const switched = (before, at, signaturesFrom) => ({
    signaturesFrom,
    pastValues: pastValuesAfter('programs', before, { signaturesFrom }, at),
  });
  const onOffOn = switched(switched(switched({}, 10, 10), 20, null), 30, 30);

  expect([5, 10, 19, 20, 29, 30].filter((inAt) => asksForSignature({ inAt }, onOffOn))).toEqual([10, 19, 30]);
  // The server has not yet dated a change that is still on the supervisor's phone.
  expect(asksForSignature({ inAt: 5 }, { signaturesFrom: 10 })).toBe(false);
  expect(asksForSignature(visit, undefined)).toBe(false);
});

describe('a visit', () => {
  test.for([
    ['with nothing', visit, []],
    ['whose signature was voided', visit, [{ ...signed, voided: true }]],
    ['with only another visit’s signature', visit, [{ ...signed, visitId: 'other' }]],
    ['with only a housemate’s signature', housemate([{ from: null, to: null }]), [signed]],
    ['that ended without a clock-out', { ...visit, outAt: null }, []],
  ])('%s lacks a signature', ([, one, signatures]) => {
    expect(lacksSignature(one, { program, signatures })).toBe(true);
  });

  test.for([
    ['that was signed', visit, [signed]],
    ['that was corrected after signing', { ...visit, correctedInAt: NINE + HOUR }, [signed]],
    ['with a reason why nobody could sign', visit, [asleep]],
    ['that is open', { ...visit, status: 'open', outAt: null }, []],
    ['that was removed', { ...visit, deleted: true }, []],
    ['of a resident who was ticked by mistake', housemate([]), []],
  ])('%s lacks none', ([, one, signatures]) => {
    expect(lacksSignature(one, { program, signatures })).toBe(false);
  });
});

test('the newest signature counts, and a later reason does not replace it', () => {
  const again = { ...signed, createdAt: 3 };

  expect(signatureOf(visit, [signed, asleep])).toBe(signed);
  expect(signatureOf(visit, [again, signed, asleep])).toBe(again);
  expect(signatureOf(visit, [{ ...signed, voided: true }, asleep])).toBe(asleep);
});

test('only a correction that changes the minutes shown counts as one', () => {
  const corrected = (correctedOutAt) => ({ ...visit, correctedInAt: NINE, correctedOutAt });

  expect(correctedSince(signed, corrected(NOON))).toBe(false);
  expect(correctedSince(signed, corrected(NOON + MINUTE))).toBe(true);
  expect(correctedSince(asleep, corrected(NOON + MINUTE))).toBe(false);
});

test('a resident signs for her own stays, and can do so as she leaves', () => {
  const open = { ...visit, status: 'open', outAt: null };
  const left = [{ from: null, to: NINE + HOUR }];
  const returned = [...left, { from: NINE + 2 * HOUR, to: null }];
  const signature = { ...newSignature(housemate(left, open), { signedBy: 'client' }), createdAt: NINE + HOUR };

  expect([open, housemate(left, open), housemate(returned, open)].map(isReadyToSign)).toEqual([false, true, false]);
  expect(signature).toMatchObject({ clientId: 'jose', attendanceId: 'a', workerId: 'maria' });
  expect(correctedSince(signature, housemate(left))).toBe(false);
  expect(correctedSince(signature, housemate(returned))).toBe(false);
  expect(timesToSign(housemate(returned))).toEqual([
    { from: NINE, to: NINE + HOUR },
    { from: NINE + 2 * HOUR, to: NOON },
  ]);
});

test('a resident who signed as she left is asked again only if she came back', () => {
  const left = { from: null, to: NINE + HOUR };
  const signature = { ...newSignature(housemate([left]), { signedBy: 'client' }), createdAt: left.to + MINUTE };
  const askedAgain = (...stays) => signedBeforeReturning(signature, housemate(stays));

  expect(askedAgain(left)).toBe(false);
  expect(askedAgain({ ...left, to: left.to - 5 * MINUTE })).toBe(false);
  expect(askedAgain(left, { from: NINE + 2 * HOUR, to: null })).toBe(true);
  expect(askedAgain({ from: null, to: null })).toBe(true);
});

test('a return is no correction, and leaves the visit unsigned until she answers again', () => {
  const left = { from: null, to: NINE + HOUR };
  const back = { from: NINE + 2 * HOUR, to: null };
  const returned = housemate([left, back]);
  const answer = (of, signedBy, createdAt) => ({ ...newSignature(of, { signedBy }), createdAt });
  const first = answer(housemate([left]), 'client', left.to + MINUTE);
  const lacks = (...signatures) => lacksSignature(returned, { program, signatures });

  expect(correctedSince(first, housemate([left, back], { ...visit, status: 'open', outAt: null }))).toBe(false);
  expect(correctedSince(first, housemate([{ from: null, to: null }]))).toBe(false);
  expect(correctedSince(first, housemate([{ ...left, to: left.to - 5 * MINUTE }, back]))).toBe(true);
  expect(lacks(first)).toBe(true);
  expect(lacks({ ...first, signedBy: 'nobody' })).toBe(true);
  expect(lacks(first, answer(returned, 'client', NOON + MINUTE))).toBe(false);
  expect(lacks(first, answer(returned, 'nobody', NOON + MINUTE))).toBe(false);
});

test('an end that is corrected to after the signature is no return', () => {
  const stays = [{ from: null, to: null }];
  const signatures = [{ ...newSignature(housemate(stays), { signedBy: 'client' }), createdAt: NOON + MINUTE }];
  const longer = housemate(stays, { ...visit, correctedOutAt: NOON + HOUR });

  expect(correctedSince(signatures[0], longer)).toBe(true);
  expect(lacksSignature(longer, { program, signatures })).toBe(false);
});
