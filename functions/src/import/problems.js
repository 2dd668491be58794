import { limits } from '../../../domain/records/limits.js';

// Why a file or one of its records cannot be used. `code` names a message under import:problem, which `values` fill in.
export class ImportProblem extends Error {
  constructor(code, values = {}) {
    super(code);
    Object.assign(this, { code, values });
  }
}

export function checkSize(bytes) {
  if (bytes > limits.importBytes) throw new ImportProblem('tooLarge');
}

export function checkCount(records) {
  if (records > limits.importRecords) throw new ImportProblem('tooMany');
}

// `at` is { file, sheet, place, row }. `lost` is what the problem costs: the 'file', the 'record', a 'value' or 'nothing'.
export const problemAt = (at, lost, { code, values = {} }) => ({ ...at, lost, code, values });

/**
 * Runs `work` for one record. An ImportProblem that it throws is added to `problems`, so that the other records go on.
 */
export function attempt(problems, at, work) {
  try {
    work();
  } catch (error) {
    if (!(error instanceof ImportProblem)) throw error;
    problems.push(problemAt(at, 'record', error));
  }
}
