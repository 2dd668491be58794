import chunk from 'lodash/chunk.js';
import memoize from 'lodash/memoize.js';

import { MOST_IN_VALUES } from '../../../domain/records/query.js';

const remembered = (read) => memoize(read, (...args) => JSON.stringify(args));

// Collects what is asked for in one turn of the event loop. `answerAll` gives an answer for each, in order.
function together(answerAll) {
  let batch = null;

  return function ask(question) {
    if (!batch) {
      const questions = [];

      batch = {
        questions,
        answers: new Promise((resolve) => setImmediate(resolve)).then(() => {
          batch = null;

          return answerAll(questions);
        }),
      };
    }

    const index = batch.questions.push(question) - 1;

    return batch.answers.then((answers) => answers[index]);
  };
}

// A transaction's reads. Each is made once, and those asked for together go out in as few requests as they can.
export function joinReads(source) {
  const getOne = together((keys) => source.getAll(keys));
  const getterOf = memoize((collection) => memoize((id) => getOne({ collection, id })));

  // Queries that differ only in their last value, such as a client's doses on each of nine days, become one.
  const finderOf = remembered((collection, shared, field) =>
    together(async (values) => {
      const find = (some) => source.find({ collection, where: [...shared, [field, 'in', some]] });
      const found = (await Promise.all(chunk(values, MOST_IN_VALUES).map(find))).flat();

      return values.map((value) => found.filter((record) => record[field] === value));
    }),
  );

  return {
    get: (collection, id) => getterOf(collection)(id),

    find: remembered((collection, where) => {
      const [field, operator, value] = where.at(-1);

      if (operator !== '==' || typeof value !== 'string') return source.find({ collection, where });

      return finderOf(collection, where.slice(0, -1), field)(value);
    }),
  };
}
