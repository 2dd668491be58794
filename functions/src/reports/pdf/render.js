import once from 'lodash/once.js';
import truncate from 'lodash/truncate.js';

import { fullName } from '../../../../domain/clients/clients.js';
import { clockOf, formatDay, joinNonEmpty } from '../format.js';
import { INK, MARGIN } from './parts.js';

// Every function shares one bundle, so the library loads only when a PDF is asked for.
const loadLibrary = once(async () => {
  const { default: pdfmake } = await import('pdfmake');
  const { default: fonts } = await import('pdfmake/fonts/Roboto.js');

  pdfmake.addFonts(fonts);
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((path) => Object.values(fonts.Roboto).includes(path));

  return pdfmake;
});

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
  const pdfmake = await loadLibrary();
  const who = joinNonEmpty([
    truncate(fullName(client), { length: 80 }),
    `Born ${formatDay(client.dob)}`,
    `Record ${client.recordNo}`,
  ]);
  const made = `Made with Porchlight by ${user.displayName}, ${clockOf(agency.timezone).long(now)}`;

  return pdfmake
    .createPdf({
      info: { title: `${title}, ${subtitle}`, author: agency.name, creator: 'Porchlight' },
      language: 'en-US',
      pageSize: 'LETTER',
      pageOrientation: orientation,
      pageMargins: [MARGIN, 44, MARGIN, 44],
      defaultStyle: { fontSize: 8.5, color: INK.text },
      styles: STYLES,
      header: (page) => (page > 1 ? edge(who, joinNonEmpty([title, subtitle]), 22) : null),
      footer: (page, pages) => edge(joinNonEmpty(['Confidential health record', made]), `Page ${page} of ${pages}`, 12),
      content: [
        { text: title, style: 'title' },
        { text: joinNonEmpty([subtitle, agency.name]), fontSize: 11, color: INK.muted, margin: [0, 2, 0, 10] },
        ...content,
      ],
    })
    .getBuffer();
}
