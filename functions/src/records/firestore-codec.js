import { Timestamp } from 'firebase-admin/firestore';

import { receiptCodec } from '../../../domain/records/receipt-time.js';

export const { toFirestore, fromFirestore, toFieldValue } = receiptCodec(Timestamp);
