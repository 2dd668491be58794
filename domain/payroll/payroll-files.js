import countBy from 'lodash/countBy.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';

import { foldName } from '../typing/fold-text.js';
import { paidHours, RATES, statementTotal } from './statements.js';

export const LAYOUTS = ['plain', 'gusto', 'adp'];

/** Whether a file in ADP's layout needs a code that the agency's `payroll` setting lacks. */
export const lacksAdpCode = ({ adpCompanyCode, adpDoubleCode }, workers) =>
  !adpCompanyCode || (!adpDoubleCode && workers.some((worker) => statementTotal(worker).double > 0));

/**
 * The hours that a layout writes as 0 because they are below zero, as [{ name, regular, overtime, double }]. With these,
 * the file's hours add up to the period's.
 */
export const hoursBelowZero = (layout, workers) =>
  (layout === 'plain' ? [] : workers)
    .map((worker) => ({
      name: worker.name,
      ...mapValues(pick(statementTotal(worker), RATES), (hours) => Math.min(0, hours)),
    }))
    .filter((hours) => paidHours(hours) < 0);

/**
 * The workers whom a supervisor must check by hand after importing a file, as [{ cause, names }].
 *
 * @param {string} layout One of LAYOUTS.
 * @param {object[]} workers Statements, each with its worker's `name`, `nameParts`, `employeeNo` and `active`.
 */
export function fileCautions(layout, workers) {
  const shares = (keyOf) => {
    const counts = countBy(workers, keyOf);

    return (worker) => counts[keyOf(worker)] > 1;
  };

  const sharesNumber = shares(({ employeeNo }) => employeeNo);
  const tests = {
    noNumber: layout === 'adp' && (({ employeeNo }) => !employeeNo),
    // A new worker may have been given the number of one who has left.
    sameNumber: layout !== 'gusto' && ((worker) => worker.employeeNo && sharesNumber(worker)),
    sameName: layout === 'gusto' && shares(({ name }) => foldName(name)),
    unclearName: layout === 'gusto' && (({ nameParts }) => !nameParts),
    deactivated: layout !== 'plain' && (({ active }) => !active),
  };

  return Object.entries(tests)
    .map(([cause, test]) => ({ cause, names: test ? workers.filter(test).map(({ name }) => name) : [] }))
    .filter(({ names }) => names.length > 0);
}
