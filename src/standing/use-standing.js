import { useTranslation } from 'react-i18next';

import { standingOf } from '#domain/standing/standing.js';

import { useOwnWork } from './use-own-work.js';

/** A record's standing as `{ state, label }`, or null where it shows no badge. */
export function useStanding(record) {
  const { t } = useTranslation();
  const work = useOwnWork();

  if (!record) return null;

  const { state, decision } = standingOf(record, work);
  // Where only an edit was turned down, the record itself still counts.
  const ofEdit = decision?.kind === 'replaced' ? 'changeReplaced' : 'changeTurnedDown';
  const wording = decision?.changes && !decision.changes.id ? ofEdit : state;

  // Set-up records, which have no day, show a badge only when something is amiss.
  if (state === 'sent' && !record.day) return null;

  return { state, label: t(`standing:state.${wording}`, { name: decision?.by.authorName }) };
}

/** The badge's words, for the sentence that a card is read as. */
export const useStandingLabel = (record) => useStanding(record)?.label;
