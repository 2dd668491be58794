/*
 * A signature is stored as an SVG path in a box of the size PAD. Each stroke is a move to its first point and then relative
 * lines, in whole numbers: "M20 90l4-3 5 0". The app and the audit packet draw that text as it is.
 */
export const PAD = { width: 400, height: 200 };
export const MOST_PATH_LENGTH = 6000;
export const PATH_PATTERN = /^(M\d{1,3} \d{1,3}l-?\d{1,3}([ -]\d{1,3})+)+$/;
