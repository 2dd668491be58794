// The sentences of an import's preview, shared by the app and the operator's command.

export const labelOf = (t, field) => t(`import:field.${field}`);

export function problemCause(t, { code, values }) {
  const { field, fields = field ? [field] : [], hint, ...rest } = values ?? {};

  return t(`import:problem.${code}`, {
    replace: {
      ...rest,
      field: fields.map((name) => labelOf(t, name)).join(', '),
      hint: hint && t(`validation:typed.${hint}`),
    },
  });
}

// Neighbouring rows are joined, as in "2–40, 43".
function rowRanges(rows) {
  const ranges = [];

  for (const row of rows) {
    if (row - ranges.at(-1)?.to <= 1) ranges.at(-1).to = row;
    else ranges.push({ from: row, to: row });
  }

  return ranges.map(({ from, to }) => (from === to ? `${from}` : `${from}–${to}`));
}

export const sheetName = (file, sheet) => (sheet ? `${file} (${sheet})` : file);

export function problemPlace(t, { file, sheet, place, rows }, maxRanges = Infinity) {
  if (rows.length === 0) return file ?? t('import:files');

  const ranges = rowRanges(rows);
  const listed = [...ranges.slice(0, maxRanges), ...(ranges.length > maxRanges ? ['…'] : [])].join(', ');

  return t(`import:place.${place}`, { count: rows.length, rows: listed, file: sheetName(file, sheet) });
}

/** The sentence that says what a problem costs: the file, the record or one value. */
export const problemOutcome = (t, { lost }) => t(`import:lost.${lost}`);

const YES_OR_NO_FIELDS = ['prn'];
const DAY_FIELDS = ['dob', 'waiverStart', 'waiverEnd', 'firstDay', 'lastDay'];

export function differenceText(t, { field, before, after }, formatDay = String) {
  if (field === 'listed') return t(`import:listed.${after}`);

  function words(value) {
    if (value && DAY_FIELDS.includes(field)) return formatDay(value);

    return value && YES_OR_NO_FIELDS.includes(field) ? t(`import:answer.${value}`) : value;
  }

  const nothing = field === 'allergies' ? t('import:noAllergies') : '—';
  const values = { field: labelOf(t, field), before: words(before), after: words(after) || nothing };

  return t(before ? 'import:difference' : 'import:addition', values);
}

export const leftOutLines = (t, { leftOut, ignoredColumns, ignoredSheets = [] }) => [
  ...Object.entries(leftOut)
    .sort()
    .map(([reason, count]) => t(`import:leftOut.${reason}`, { count })),
  ...(ignoredSheets.length > 0 ? [t('import:ignoredSheets', { names: ignoredSheets.join(', ') })] : []),
  ...(ignoredColumns.length > 0 ? [t('import:ignoredColumns', { names: ignoredColumns.join(', ') })] : []),
];
