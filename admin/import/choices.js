import { COLUMN_FIELDS } from '#domain/import/column-fields.js';
import { foldName } from '#domain/typing/fold-text.js';
import { meaningOf } from '#functions/import/roster/headings.js';

import { CommandError } from '../command-line.js';

function columnMatch(option) {
  const [, heading, name] = /^(.+)=([^=]*)$/.exec(option) ?? [];

  if (!heading) throw new CommandError(`--column ${option} is not HEADING=FIELD, such as --column "Chart=recordNo".`);
  if (['', 'none'].includes(foldName(name))) return { heading, field: null };

  const field = COLUMN_FIELDS.find((one) => foldName(one) === foldName(name)) ?? meaningOf(name)?.field;

  if (!field)
    throw new CommandError(
      `--column ${option} names no field. After the = put one of: ${COLUMN_FIELDS.join(', ')}, none.`,
    );

  return { heading, field };
}

function leftOutRows(option, paths) {
  const [, named, rows] = /^(?:(.+):)?(\d+(?:,\d+)*)$/.exec(option) ?? [];
  const file = named ? paths.find((path) => `${named}:`.startsWith(`${path}:`)) : paths.length === 1 && paths[0];

  if (!rows || !file)
    throw new CommandError(`--leave-out ${option} is not FILE:ROW, such as --leave-out ${paths[0]}:4.`);

  return rows.split(',').map((row) => ({ file, sheet: named?.slice(file.length + 1), row: Number(row) }));
}

/** What --column and --leave-out say, as the choices that a supervisor makes in the app's preview. */
export const choicesIn = (values, paths) => ({
  matches: values.column.map(columnMatch),
  leftOutRows: values['leave-out'].flatMap((option) => leftOutRows(option, paths)),
});

/** Stops the command if an option had no effect, since a mistyped one would import what it was meant to keep out. */
export function checkChoicesUsed({ matches, leftOutRows: rows }, { tables, leftOut }) {
  const headings = tables.flatMap(({ columns }) => columns.map(({ heading }) => foldName(heading)));
  const unused = matches.find(({ heading }) => !headings.includes(foldName(heading)));
  const found = leftOut.chosenRows ?? 0;

  if (unused) throw new CommandError(`No file has a column headed "${unused.heading}".`);
  if (found !== rows.length) {
    throw new CommandError(
      `--leave-out names ${rows.length} row(s) and fits ${found}. Number rows as the spreadsheet does, and where two sheets are read, use FILE:SHEET:ROW.`,
    );
  }
}
