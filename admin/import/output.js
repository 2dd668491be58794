import { createInstance } from 'i18next';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';

import { hasPin } from '#domain/clients/places.js';
import { DEFAULT_RADIUS_M } from '#domain/clients/schemas.js';
import { differenceText, leftOutLines, problemCause, problemOutcome, problemPlace } from '#domain/import/wording.js';
import { valuesOf } from '#domain/records/revisions.js';
import { previewOf } from '#functions/import/preview.js';

import flags from '../../locales/en/flags.json' with { type: 'json' };
import importWords from '../../locales/en/import.json' with { type: 'json' };
import validation from '../../locales/en/validation.json' with { type: 'json' };

const CLIENT_FIELDS =
  'recordNo firstName lastName dob gender programIds waiverType waiverId waiverStart waiverEnd allergies'.split(' ');
const SOURCE_FIELDS = ['drugName', 'rxcui', 'prn', 'dosageText', 'prescriber', 'purpose', 'status'];
const UNSET = { dose: null, unit: null, route: null, times: [], startDate: null, endDate: null };

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { flags, import: importWords, validation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

const t = i18n.getFixedT('en');

export const causeOf = (problem) => problemCause(t, problem);

export const editedMeanwhileText = (count) => t('import:editedMeanwhile', { count });

// The files' clients and orders as they will stand after the import.
export function planAsJson({ steps, programNames, problems }) {
  const recordsOf = (entity) =>
    steps
      .filter(({ step }) => step.entity === entity)
      .map(({ step, before, effect }) => ({ id: step.id, ...before, ...effect.changes }));
  const locations = groupBy(recordsOf('locations'), 'clientId');

  return {
    clients: recordsOf('clients').map((client) => ({
      id: client.id,
      ...valuesOf(client, CLIENT_FIELDS),
      archived: false,
      programs: client.programIds.map((id) => programNames.get(id)),
      locations: (locations[client.id] ?? []).map((location) => ({
        ...pick(location, 'label', 'address'),
        ...valuesOf(hasPin(location) ? location : {}, ['lat', 'lng']),
        radiusM: location.radiusM ?? DEFAULT_RADIUS_M,
      })),
    })),
    orders: recordsOf('medOrders').map(({ id, clientId, source, versions }) => ({
      id,
      clientId,
      ...valuesOf(source, SOURCE_FIELDS),
      ...UNSET,
      ...pick(versions.at(-1), Object.keys(UNSET)),
      draft: versions.length === 0,
      possiblyStopped: source.listed === false,
    })),
    problems: problems.map((problem) => ({
      ...valuesOf(problem, ['file', 'row', 'code', 'lost']),
      ...pick(problem, 'sheet'),
      cause: causeOf(problem),
    })),
  };
}

const recordLine = ({ name, detail, flag, differences }) =>
  [
    [name, detail].filter(Boolean).join(', '),
    flag && t(`flags:${flag}.title`),
    ...differences.map((one) => differenceText(t, one)),
  ]
    .filter(Boolean)
    .join('. ');

export function previewAsText(plan) {
  const preview = previewOf(plan);
  // A file's text must not reach the terminal as control codes.
  const section = (title, lines) =>
    lines.length > 0 ? [`${title}:`, ...lines.map((line) => `  ${line.replace(/\p{Cc}/gu, ' ')}`)] : [];

  return [
    ...preview.counts.map(({ entity, ...counts }) => `${t(`import:entity.${entity}`)}: ${t('import:counts', counts)}`),
    ...(preview.withoutPin > 0 ? [t('import:withoutPin', { count: preview.withoutPin })] : []),
    ...['newPrograms', 'forReview', 'changed'].flatMap((list) =>
      section(t(`import:list.${list}`), preview[list].items.map(recordLine)),
    ),
    ...section(t('import:leftOutTitle'), leftOutLines(t, preview)),
    ...section(
      t('import:list.problems'),
      preview.problems.items.map((one) => `${problemPlace(t, one)}: ${causeOf(one)} (${problemOutcome(t, one)})`),
    ),
  ].join('\n');
}
