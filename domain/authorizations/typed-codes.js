import uniq from 'lodash/uniq.js';

const partsOf = (text) => text.split(/[\s,;:/|+-]+/).filter(Boolean);

/** Modifiers as people type them, such as "u1, UN" or "U1:UN". Whether each is a modifier is for the schema to say. */
export const parseModifiers = (text) => uniq(partsOf(text.toUpperCase()));

/** Splits "T1019:U1" or "T1019 U1 UN" into { serviceCode, modifiers }. An agency's own code, such as "PC-01", stays whole. */
export function parseCode(text) {
  const [, code, modifiers] = text.match(/^([A-Z]\d{4}|\d{5})((?:[\s,;:/|+-]*[A-Z\d]{2})*)$/i) ?? [];

  return code
    ? { serviceCode: code.toUpperCase(), modifiers: uniq(modifiers.toUpperCase().match(/[A-Z\d]{2}/g)) }
    : { serviceCode: text, modifiers: [] };
}
