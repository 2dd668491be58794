import { PIN_LENGTH } from './rules.js';

const COUNTING_UP = '0123456789'.repeat(2);

const reversed = (text) => [...text].reverse().join('');

/** Whether a PIN is among the first that someone else would try, such as 000000, 121212, 123123, 112233 or 654321. */
export function isEasyPin(digits) {
  const [firstHalf, secondHalf] = [digits.slice(0, PIN_LENGTH / 2), digits.slice(PIN_LENGTH / 2)];
  const withoutRepeats = digits.replace(/(\d)\1+/g, '$1');

  return (
    new Set(digits).size < 3 ||
    [secondHalf, reversed(secondHalf)].includes(firstHalf) ||
    [withoutRepeats, reversed(withoutRepeats)].some((run) => COUNTING_UP.includes(run))
  );
}
