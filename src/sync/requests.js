// How many streams or download jobs are read from the server at the same time.
export const MOST_AT_ONCE = 24;

// Like Promise.all, but it waits for every task before it rejects, so that none is still writing when a retry starts.
export async function finishAll(tasks) {
  const failed = (await Promise.allSettled(tasks)).find(({ status }) => status === 'rejected');

  if (failed) throw failed.reason;
}
