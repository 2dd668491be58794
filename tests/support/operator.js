import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs one of the operator's commands with the options that have a value. Gives { stdout, stderr }, and `code` if it failed. */
export function command(name, options) {
  const args = Object.entries(options).flatMap(([option, value]) => (value ? [`--${option}`, value] : []));

  return promisify(execFile)(process.execPath, ['admin/agency.js', name, ...args]).catch((failure) => failure);
}

export const setUpCodeIn = ({ stdout }) => /set-up code (\S+)\./.exec(stdout)[1];
