import { expect, test } from 'vitest';

import { downloadStages, resumeKey } from './download-plan.js';

const jobsOf = (supervisor, openQueries) =>
  downloadStages(
    { scope: { supervisor, clientIds: ['ann'], workerIds: ['maria'] }, coverage: {} },
    { userId: 'me', today: '2026-06-09', openQueries },
  ).flat();

test('an interrupted download is found under the key that format 1 stored', () => {
  expect(jobsOf(false, []).map(resumeKey)).toContain(
    '{"entity":"notes","current":false,"holders":["ann"],"from":"2026-06-08","to":"9998-12-31"}',
  );
});

test("another worker's records are not downloaded if no stream would bring their changes", () => {
  const jobs = jobsOf(true, [
    ['decisions', { userId: 'maria' }],
    ['visits', { userId: 'maria' }],
  ]);

  expect(jobs.filter(({ parties }) => parties.includes('@maria'))).toMatchObject([{ entity: 'visits' }]);
});
