import { useRecord } from '#src/hooks/use-record.js';

/**
 * The record of a Review item. `stored` is the phone's live copy, if it has one, and `record` falls back on the copy that
 * the item carries. `known` is false while a live copy may still arrive.
 */
export function useItemRecord({ entity, recordId: id, clientId, record: carried }) {
  const {
    record: stored,
    loading,
    complete,
    downloading,
  } = useRecord(entity, { id, day: carried.day, clientId, withRemoved: true });

  return {
    stored,
    record: stored ?? carried,
    known: Boolean(stored) || (complete && !loading),
    downloading: downloading || loading,
  };
}
