/** Flags a visit's travel and miles when the visit is removed, and clears the flag when it is restored. */
export async function recheckTimeEntries(unit, visit, { before, annotate }) {
  if (!before || Boolean(before.deleted) === Boolean(visit.deleted)) return;

  for (const entry of await unit.find('timeEntries', [['visitId', '==', visit.id]]))
    await annotate(unit, 'timeEntries', entry);
}
