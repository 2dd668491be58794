// Converts `receivedAt` between epoch milliseconds and the SDK's `Timestamp`. It is the only instant that Firestore stores as a
// Timestamp, which lets the rules compare it with the request's time. Its microseconds are kept as a fraction, since the next
// page of a query starts from the exact value.
export function receiptCodec(Timestamp) {
  function toTimestamp(ms) {
    const micros = Math.round(ms * 1000);

    return new Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1000);
  }

  const toMs = ({ seconds, nanoseconds }) => seconds * 1000 + nanoseconds / 1e6;

  return {
    toFieldValue: (field, value) => (field === 'receivedAt' ? toTimestamp(value) : value),
    toFirestore: (record) => ({ ...record, receivedAt: toTimestamp(record.receivedAt) }),
    fromFirestore: (data) => (data ? { ...data, receivedAt: toMs(data.receivedAt) } : null),
  };
}
