import uniq from 'lodash/uniq.js';

/** The name that a program gives a service code, if any. Where two crossing edits have each named it, the later counts. */
export const serviceNameIn = (program, code) =>
  program?.serviceNames?.filter((service) => service.code === code).at(-1)?.name;

/** A code's name for a record that could belong to any of these programs. It has none if they name it differently. */
export function serviceNameAmong(programs, code) {
  const names = uniq(programs.flatMap((program) => serviceNameIn(program, code) ?? []));

  return names.length === 1 ? names[0] : undefined;
}

/** A service where its billing code matters too, as in "Homemaker (S5130)". */
export const nameWithCode = (name, code) => (name ? `${name} (${code})` : code);

/** A program's service code as an option of a Select. */
export function serviceOption(program, code) {
  const name = serviceNameIn(program, code);

  return { value: code, label: name ?? code, detail: name && code };
}

/**
 * The `serviceNames` to store for what was typed in a program's form, or null if there are none. A code that is no longer
 * offered keeps its stored name, since past visits still show it.
 */
export function serviceNamesToStore(typed, original) {
  const codes = uniq([...(original?.serviceNames ?? []).map(({ code }) => code), ...typed.serviceCodes]);
  const named = codes
    .map((code) => ({ code, name: serviceNameIn(typed.serviceCodes.includes(code) ? typed : original, code)?.trim() }))
    .filter(({ name }) => name);

  return named.length > 0 ? named : null;
}
