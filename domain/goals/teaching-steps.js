// A number or bullet that was typed or pasted before a step. "1.5 cups" and "2 spoons" have none.
const MARKER = /^\s*(\d{1,2}[.)](?!\d)|[-*–](?=\s|$)|•)/;

/** A goal's teaching steps, which are stored one on each line, without any numbering of their own. */
export const teachingStepsOf = ({ teachingSteps }) =>
  (teachingSteps ?? '')
    .split('\n')
    .map((line) => line.replace(MARKER, '').trim())
    .filter(Boolean);
