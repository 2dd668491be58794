import { z } from 'zod';

import { memberCallable } from './callable.js';

/** Firebase's options for a function that can read a month of a large agency's visits. */
export const LARGE = { memory: '2GiB', concurrency: 1, timeoutSeconds: 300 };

/** A callable for payroll or billing. Its `handler` gets the call, with a `clock` that gives the time, and the request. */
export const forSupervisors = (shape, handler, options) =>
  memberCallable({ supervisor: true, schema: z.object(shape), options }, (call) =>
    handler({ ...call, clock: Date.now }, call.data),
  );

/** Wraps a handler that gives { name, mimeType, bytes }, so that its file can be sent as JSON. */
export const sendingFile = (handler) => async (call, data) => {
  const { bytes, ...file } = await handler(call, data);

  return { ...file, base64: bytes.toString('base64') };
};
