import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { MINUTE } from '#domain/calendar/days.js';
import { limits } from '#domain/records/limits.js';
import { isOfflineError } from '#src/errors/coded-error.js';
import { useServices } from '#src/hooks/use-services.js';
import { callServer, withoutListeners } from '#src/store/server-requests.js';

import { NO_CHOICES, withoutRowsOf } from './import-choices.js';

const START = {
  phase: 'choosing',
  files: [],
  choices: NO_CHOICES,
  preview: null,
  sentBatches: 0,
  editedMeanwhile: 0,
  failure: null,
};
const EXPECTED = ['unreachable', 'denied'];

/**
 * The state and actions of the import screen. `phase` goes from choosing to reading, then to previewing, or to unread
 * if the files could not be read. From there it goes to importing, then to finished or stopped. A `failure` is
 * { refusal } when the files are at fault and { code } otherwise. A preview keeps the `choices` that it was made with,
 * and is `outdated` once the supervisor has changed them.
 */
export function useImport() {
  const dispatch = useDispatch();
  const services = useServices();
  const [state, setState] = useState(START);
  const isMounted = useRef(true);
  const update = (changes) => setState((current) => ({ ...current, ...changes }));

  useEffect(() => {
    isMounted.current = true;

    return () => {
      isMounted.current = false;
    };
  }, []);

  function fail(phase, error) {
    const code = isOfflineError(error) ? 'unreachable' : error.code;

    if (error.details?.code) return update({ phase, failure: { refusal: error.details } });
    if (!EXPECTED.includes(code)) services.crashReports.capture(error, 'import');
    update({ phase, failure: { code: EXPECTED.includes(code) ? code : 'failed' } });
  }

  async function read(files, choices) {
    if (files.length === 0) return setState(START);

    const request = {
      files: files.map(({ name, base64 }) => ({ name, base64 })),
      matches: choices.matches,
      leftOutRows: choices.leftOut.flatMap(({ rows }) => rows),
    };

    setState({ ...START, phase: 'reading', files, choices });
    try {
      const preview = await dispatch(callServer('previewImport', request, { timeoutMs: 5 * MINUTE }));

      // A server of an earlier release sends no `tables`.
      update({ phase: 'previewing', preview: { tables: [], ...preview, choices } });
    } catch (error) {
      fail('unread', error);
    }
  }

  async function addFiles(picked) {
    // A file with the name of one already chosen replaces it, as its corrected copy.
    const others = differenceBy(state.files, picked, 'name');

    if (sumBy([...others, ...picked], 'size') > limits.importBytes) {
      return update({ failure: { refusal: { code: 'tooLarge' }, file: maxBy(picked, 'size').name } });
    }

    const added = await Promise.all(
      picked.map(async (file) => ({ name: file.name, size: file.size, base64: await file.readBase64() })),
    );

    await read(
      [...others, ...added],
      added.reduce((choices, { name }) => withoutRowsOf(choices, name), state.choices),
    );
  }

  async function addFile() {
    const picked = await services.files.pick();

    if (picked) await addFiles([picked]);
  }

  async function apply() {
    const { batches } = state.preview;

    async function send() {
      let { editedMeanwhile } = state;

      for (let index = state.sentBatches; index < batches.length && isMounted.current; index++) {
        const { packed } = batches[index];
        const answer = await dispatch(callServer('applyImport', { packed }, { timeoutMs: 2 * MINUTE }));

        editedMeanwhile += answer.editedMeanwhile ?? 0;
        update({ sentBatches: index + 1, editedMeanwhile });
      }
    }

    update({ phase: 'importing', failure: null });
    try {
      await (batches.length > 1 ? dispatch(withoutListeners(send)) : send());
      update({ phase: 'finished', files: [] });
    } catch (error) {
      fail('stopped', error);
    }
  }

  return {
    ...state,
    total: sumBy(state.preview?.batches, 'size'),
    done: sumBy(state.preview?.batches.slice(0, state.sentBatches), 'size'),
    outdated: Boolean(state.preview) && !isEqual(state.choices, state.preview.choices),
    choose: (choices) => update({ choices }),
    addFile,
    addFiles,
    apply,
    removeFile: (file) =>
      read(
        state.files.filter((one) => one !== file),
        withoutRowsOf(state.choices, file.name),
      ),
    readAgain: () => read(state.files, state.choices),
    startOver: () => setState(START),
  };
}
