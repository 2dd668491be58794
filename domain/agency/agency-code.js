import { z } from 'zod';

// A code is read aloud or copied from a poster, so its case and spaces mean nothing.
export const agencyCodeSchema = z
  .string('auth:code.required')
  .transform((typed) => typed.replace(/\s/g, '').toUpperCase())
  .pipe(
    z
      .string()
      .min(1, { error: 'auth:code.required', abort: true })
      .regex(/^[A-Z0-9-]{3,32}$/, 'auth:code.invalid'),
  );
