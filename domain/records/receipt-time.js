// Every instant is epoch milliseconds but receivedAt, which Firestore holds as a Timestamp so that the rules can check
// it. Its microseconds survive as a fraction, since a page of results resumes from the exact value.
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
