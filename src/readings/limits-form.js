import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import round from 'lodash/round.js';
import { z } from 'zod';

import { MEASURES } from '#domain/readings/reading-types.js';
import { readingLimitFields } from '#domain/readings/schemas.js';
import { isLikely } from '#domain/readings/unlikely-values.js';
import { between } from '#domain/records/fields.js';
import { notBefore, optional, rule } from '#src/forms/schema.js';

// The form of a client's limits. A seizure's is typed in minutes, and stored in seconds.

const typedAsStored = omit(readingLimitFields, 'seizureSecondsHigh');

// A limit such as 38 °F would flag every reading, or none.
export const likely = (field, name) =>
  rule(name, (values) => typeof values[name] !== 'number' || isLikely(field, values[name]), 'readings:limits.unlikely');

export const limitsFormSchema = z
  .object({ ...mapValues(typedAsStored, optional), seizureMinutes: optional(between(0.1, 600)) })
  .check(
    ...Object.keys(MEASURES).flatMap((field) => [
      likely(field, `${field}Low`),
      likely(field, `${field}High`),
      notBefore(`${field}High`, `${field}Low`, 'readings:limits.reversed'),
    ]),
  );

export const limitsToForm = (client) => ({
  ...mapValues(typedAsStored, (schema, name) => client[name] ?? null),
  seizureMinutes: client.seizureSecondsHigh ? round(client.seizureSecondsHigh / 60, 2) : null,
});

export const limitsFromForm = ({ seizureMinutes, ...limits }) => ({
  ...limits,
  seizureSecondsHigh: seizureMinutes && Math.round(seizureMinutes * 60),
});
