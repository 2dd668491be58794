/** Reads a typed number. Like the date parsers, it gives { value }, null for blank text, or { cause }. */
export function parseNumber(typed) {
  const text = typed.trim().replace('−', '-');

  if (!text) return { value: null };
  // Some keypads offer only a comma for decimals, and a dose must never be misread a thousandfold.
  if (/^[-+]?[1-9]\d{0,2},\d{3}$/.test(text)) return { cause: 'ambiguousComma' };

  return /^[-+]?(\d+[.,]?|\d*[.,]\d+)$/.test(text)
    ? { value: Number(text.replace(',', '.')) }
    : { cause: 'notANumber' };
}
