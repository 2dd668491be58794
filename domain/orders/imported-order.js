/**
 * What the latest import holds against an imported order: 'withdrawn' if it is no longer active there, 'unlisted' if the
 * files lacked it, and otherwise null.
 */
export function importWarning({ source }) {
  if (source?.status && source.status !== 'active') return 'withdrawn';

  return source?.listed === false ? 'unlisted' : null;
}
