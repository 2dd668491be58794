import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';

// Nearly all text has only these characters, which the default font prints.
const WESTERN = /^[\n -~\u00a0-\u00ff–—‘’“”…]*$/;
const CONTROLS = /[^\P{Cc}\t\r\n]/gu;
// The properties of a pdfmake node that hold other nodes.
const CHILDREN = ['stack', 'columns', 'table', 'body', 'ul', 'ol'];

const characters = new Intl.Segmenter('en', { granularity: 'grapheme' });

/**
 * Chooses the fonts of one document, since pdfmake does not fall back from one font to another. `typeset` copies pdfmake
 * content with each text split into runs of one font. Text that no font prints becomes a mark such as "[?1]". Equal
 * texts get the same number, so two workers' initials can still be told apart.
 */
export function typesetter(fontFor) {
  const fontOf = memoize(fontFor);
  const marks = new Map();

  function markFor(text) {
    if (!marks.has(text)) marks.set(text, `[?${marks.size + 1}]`);

    return marks.get(text);
  }

  function runsOf(text) {
    const runs = [];

    for (const { segment } of characters.segment(text.normalize().replace(CONTROLS, ' '))) {
      const font = fontOf(segment);
      const last = runs.at(-1);

      if (last && (last.font === font || (!last.font && segment === ' '))) last.text += segment;
      else runs.push({ text: segment, font });
    }

    return runs.map((run) => (run.font ? run : { text: run.text.replace(run.text.trimEnd(), markFor) }));
  }

  // pdfmake drops the style of a piece whose text is a list, so each run takes its piece's style.
  function inline(piece) {
    if (Array.isArray(piece)) return piece.flatMap(inline);
    if (typeof piece === 'string') return WESTERN.test(piece) ? piece : runsOf(piece);
    if (!isPlainObject(piece)) return piece;

    return [inline(piece.text)].flat().map((run) => ({ ...piece, ...(isPlainObject(run) ? run : { text: run }) }));
  }

  function typeset(node) {
    if (Array.isArray(node)) return node.map(typeset);
    if (typeof node === 'string') return WESTERN.test(node) ? node : { text: runsOf(node) };
    if (!isPlainObject(node)) return node;

    return mapValues(node, (value, key) => {
      if (key === 'text') return inline(value);

      return CHILDREN.includes(key) ? typeset(value) : value;
    });
  }

  return { typeset, hasMarks: () => marks.size > 0 };
}
