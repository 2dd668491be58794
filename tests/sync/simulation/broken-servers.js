import { STORING_DELAY } from '#domain/records/query.js';

import { createMemoryServer } from '../rig/memory-server.js';

// Servers that each cancel one of the protocol's safeguards, to show that the simulation notices.

function serverWith(alter) {
  const server = createMemoryServer();

  return { ...server, signIn: (user) => server.signIn(user).then((connection) => (now) => alter(connection(now))) };
}

// Every read starts exactly at the phone's cursor.
export function withoutOverlap() {
  const fromCursor = (query) => ({
    ...query,
    where: query.where?.map(([field, operator, value]) => [
      field,
      operator,
      field === 'receivedAt' ? value + STORING_DELAY : value,
    ]),
  });

  return serverWith(({ documents, ...backend }) => ({
    ...backend,
    documents: {
      ...documents,
      find: (agencyId, query) => documents.find(agencyId, fromCursor(query)),
      listen: (agencyId, target, ...handlers) => documents.listen(agencyId, fromCursor(target), ...handlers),
    },
  }));
}

// An item that is sent again arrives under a new opId, so the server cannot know it.
export function withoutOpIdCheck() {
  const sendings = new Map();

  function disguised(item) {
    const earlier = sendings.get(item.opId) ?? 0;

    sendings.set(item.opId, earlier + 1);

    return earlier > 0 ? { ...item, opId: `${item.opId}-${earlier}` } : item;
  }

  return serverWith((backend) => ({
    ...backend,

    async call(name, data) {
      const reply = await backend.call(name, { ...data, items: data.items.map(disguised) });

      return { ...reply, answers: reply.answers.map((answer) => ({ ...answer, opId: answer.opId.split('-')[0] })) };
    },
  }));
}
