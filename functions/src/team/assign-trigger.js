import { onRecordWritten } from '../records/on-update.js';
import { QUEUES, workQueue } from './assign-clients.js';

export const assignQueuedClients = onRecordWritten(QUEUES, workQueue);
