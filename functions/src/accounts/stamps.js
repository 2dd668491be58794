import { FieldValue } from 'firebase-admin/firestore';

// Phones keep the copy with the later updatedAt, so it rises even when two servers' clocks disagree.
export const nextUpdatedAt = (previous) => Math.max(Date.now(), (previous?.updatedAt ?? 0) + 1);

// Phones pull by receivedAt, so every write renews it.
export const withReceipt = (fields) => ({ ...fields, receivedAt: FieldValue.serverTimestamp() });
