import { parseArgs } from 'node:util';
import mapValues from 'lodash/mapValues.js';

// A problem that the operator can fix. It is printed without a stack trace.
export class CommandError extends Error {}

// `schema` is a zod object with one described field for each option.
export function describeOptions(schema) {
  return Object.entries(schema.shape)
    .map(([name, field]) => `  --${name.padEnd(17)}${field.description}`)
    .join('\n');
}

export function readOptions(args, schema) {
  const { values } = parseArgs({ args, options: mapValues(schema.shape, () => ({ type: 'string' })) });
  const { data, error } = schema.safeParse(values);

  if (data) return data;

  const problems = [...new Set(error.issues.map(({ path }) => path[0]))].map((name) => {
    const fault = name in values ? `cannot be "${values[name]}"` : 'is missing';

    return `--${name} ${fault}. Give ${schema.shape[name].description}.`;
  });

  throw new CommandError(problems.join('\n'));
}
