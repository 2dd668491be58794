/** The ids of these records' clients, each once. They are sorted, so that a query for them stays the same. */
export const sortedClientIds = (records) => [...new Set(records.map(({ clientId }) => clientId))].sort();
