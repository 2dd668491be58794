const DEGREES = /^'?([-+(NSEW]?) ?(\d+\.?\d*(?:E[-+]?\d+)?)°? ?([-)NSEW]?)$/;
const NEGATIVE = ['-', '()', 'S', 'W', '-S', '-W'];
const POSITIVE = ['', '+', 'N', 'E'];

// Reads decimal degrees as maps and spreadsheets write them: -94.73, 94.73° W, (94.73) or -94,73.
export function parseDegrees(typed) {
  if (!typed) return { value: null };

  // No coordinate reaches a thousand, so a comma can only be its decimal mark.
  const text = typed.normalize('NFKC').toUpperCase().replace(',', '.').replace(/[−–]/, '-');
  const [, before, digits, after] = DEGREES.exec(text) ?? [];

  if (POSITIVE.includes(before + after)) return { value: Number(digits) };

  return NEGATIVE.includes(before + after) ? { value: -Number(digits) } : { cause: 'notANumber' };
}
