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

/** Reads a count, such as an authorization's units. It has no decimals, so a comma or a space can only part thousands. */
export function parseCount(typed) {
  const text = typed.trim().replace(/[.,]0{1,2}$/, '');

  if (!text) return { value: null };

  return /^(\d+|\d{1,3}([,\s']\d{3})+)$/.test(text)
    ? { value: Number(text.replace(/\D/g, '')) }
    : { cause: 'notACount' };
}
