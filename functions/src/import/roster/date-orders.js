import { dateOrderOf } from '../../../../domain/typing/typed-dates.js';

const DATE_FIELDS = ['dob', 'waiverStart', 'waiverEnd', 'startDate', 'endDate', 'firstDay', 'lastDay'];
const YEAR_LAST = /^\d\d?\D/;
const DOTTED = /^\d\d?\.\d/;

const provenBy = (texts) => new Set(texts.map((text) => dateOrderOf([text])).filter(Boolean));

function statedIn(heading = '') {
  if (/dd?\W+mm?\W+(yy|aa)/i.test(heading)) return new Set(['dmy']);

  return new Set(/mm?\W+dd?\W+(yy|aa)/i.test(heading) ? ['mdy'] : []);
}

/*
 * Whether each date column puts the month or the day first. Its own dates decide, then its heading, then the other date
 * columns, then US custom. A column that proves both orders has none, nor has one with dots, which Americans rarely write.
 */
export function dateOrdersOf(records, headingOf) {
  const columns = DATE_FIELDS.map((field) => {
    const texts = [...new Set(records.map((cells) => cells[field] ?? ''))].filter((text) => YEAR_LAST.test(text));

    return { field, proven: provenBy(texts), dotted: texts.some((text) => DOTTED.test(text)) };
  });
  const inFile = new Set(columns.flatMap(({ proven }) => [...proven]));

  return Object.fromEntries(
    columns.map(({ field, proven, dotted }) => {
      const orders = [proven, statedIn(headingOf(field)), inFile].find(({ size }) => size > 0);

      if (!orders) return [field, dotted ? undefined : 'mdy'];

      return [field, orders.size === 1 ? [...orders][0] : undefined];
    }),
  );
}
