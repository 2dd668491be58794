import sortBy from 'lodash/sortBy.js';

import { foldName } from '../../../../domain/typing/fold-text.js';
import { problemAt } from '../problems.js';
import { stableId } from '../stable-id.js';

// `programsIn` gives the programs, each { id, name }, that a cell's text means, whether they exist yet or not.
export function matchPrograms(entries, { agencyId, programs, editsOf }) {
  const known = new Map();

  // A file may still call a program by a name that a supervisor has changed.
  for (const { id, name } of programs) {
    for (const { before } of editsOf(id)) if (before?.name) known.set(foldName(before.name), { id, name });
  }

  // Of two programs with the same name, the program that is in use sorts last and wins.
  for (const { id, name } of sortBy(programs, ({ archived, deleted }) => !archived && !deleted)) {
    known.set(foldName(name), { id, name });
  }

  const stored = new Set(known.keys());

  for (const name of entries.flatMap((entry) => entry.programs ?? [])) {
    const key = foldName(name);

    if (!known.has(key)) known.set(key, { id: stableId(agencyId, 'program', key), name });
  }

  // A comma can be part of a program's name, so a cell is split at commas only if every part is itself a known program.
  function programsIn(text) {
    const parts = text.split(',').map((part) => known.get(foldName(part)));

    return parts.every(Boolean) && !stored.has(foldName(text)) ? parts : [known.get(foldName(text))];
  }

  return { programsIn, programNames: new Map([...known.values(), ...programs].map(({ id, name }) => [id, name])) };
}

/** The warnings for a client who joins these stored programs, where one is not ready for visits. */
export const programWarnings = (programs, at) =>
  programs.flatMap(({ name, archived, deleted, serviceCodes }) => {
    if (archived || deleted) return problemAt(at, 'nothing', { code: 'archivedProgram', values: { name } });

    return serviceCodes?.length === 0
      ? problemAt(at, 'nothing', { code: 'programWithoutCodes', values: { name } })
      : [];
  });
