import once from 'lodash/once.js';
import truncate from 'lodash/truncate.js';

import { fullName } from '../../../../domain/clients/clients.js';
import { clockOf, formatDay, joinNonEmpty } from '../format.js';
import { loadFonts } from './fonts.js';
import { INK, MARGIN } from './parts.js';
import { typesetter } from './typesetter.js';

// Every function shares one bundle, so the library loads only when a PDF is asked for.
const loadLibrary = once(async () => {
  const { default: pdfmake } = await import('pdfmake');
  const { families, fontFor } = await loadFonts();
  const files = Object.values(families).flatMap(Object.values);

  pdfmake.addFonts(families);
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((path) => files.includes(path));

  return { pdfmake, fontFor };
});

const ABOUT_MARKS =
  'A mark such as [?1] stands for text in a script that this file cannot print. Read it in Porchlight.';

const STYLES = {
  title: { fontSize: 18, bold: true, color: INK.brand },
  heading: { fontSize: 11, bold: true, color: INK.brand, margin: [-5, 12, 0, 1] },
  small: { fontSize: 7.5, color: INK.muted },
};

const edge = (left, right, top) => ({
  style: 'small',
  margin: [MARGIN, top, MARGIN, 0],
  columnGap: 12,
  columns: [left, { text: right, width: 'auto' }],
});

/**
 * Renders a client's PDF on US Letter. Each page has the client's name and "Page 2 of 5", since printed pages get
 * separated.
 */
export async function renderPdf({ title, subtitle, orientation, content }, { agency, client, user, now }) {
  const { pdfmake, fontFor } = await loadLibrary();
  const { typeset, hasMarks } = typesetter(fontFor);
  const who = joinNonEmpty([
    truncate(fullName(client), { length: 80 }),
    `Born ${formatDay(client.dob)}`,
    `Record ${client.recordNo}`,
  ]);
  const made = `Made with Porchlight by ${user.displayName}, ${clockOf(agency.timezone).long(now)}`;
  const [header, footer, heading, body] = typeset([
    edge(who, joinNonEmpty([title, subtitle]), 22),
    joinNonEmpty(['Confidential health record', made]),
    [
      { text: title, style: 'title' },
      { text: joinNonEmpty([subtitle, agency.name]), fontSize: 11, color: INK.muted, margin: [0, 2, 0, 10] },
    ],
    content,
  ]);
  const notices = hasMarks() ? [{ text: ABOUT_MARKS, color: INK.warning, margin: [0, 0, 0, 8] }] : [];

  return pdfmake
    .createPdf({
      info: { title: `${title}, ${subtitle}`, author: agency.name, creator: 'Porchlight' },
      language: 'en-US',
      pageSize: 'LETTER',
      pageOrientation: orientation,
      pageMargins: [MARGIN, 44, MARGIN, 44],
      defaultStyle: { fontSize: 8.5, color: INK.text },
      styles: STYLES,
      // pdfmake writes its measurements into a node, so each page gets a copy.
      header: (page) => (page > 1 ? structuredClone(header) : null),
      footer: (page, pages) => edge(structuredClone(footer), `Page ${page} of ${pages}`, 12),
      content: [...heading, ...notices, ...body],
    })
    .getBuffer();
}
