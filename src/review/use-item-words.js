import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { subjectOfItem } from '#domain/review/item-subject.js';
import { flagsOf, voidedIn } from '#domain/review/review.js';
import { WHEREABOUTS_FIELDS } from '#domain/visits/whereabouts.js';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useFieldWords } from '#src/records/use-field-words.js';
import { useServedName } from '#src/records/use-record-title.js';

import { useRequestedGroup } from './use-requested-group.js';
import { useSubjectWords } from './use-subject-words.js';

const listed = (words) => uniq(compact(words)).join(', ');

// The people to name on a card. An item about a set-up record (it has no `day`), such as a missed dose, names nobody,
// since whoever entered the order or client did not cause it. Nor does a patch that was left on.
function authorsOf({ record, others = [], changes, authorName, removeAt }) {
  if (changes) return [authorName];

  return record.day && !removeAt ? [...others, record].map((one) => one.authorName) : [];
}

// An item about an undated record is dated by when it was raised. A shift plan's is not, or that would pass for the shift's time.
function datedSubject(item) {
  const subject = subjectOfItem(item);

  return subject.shiftDay ? subject : { at: item.createdAt, ...subject };
}

/**
 * Puts Review items about one event into words: their `flags`, the `client`, a `line` that says who, what and when, and
 * `remarks` on what is asked for or has happened since.
 */
export function useItemWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const servedName = useServedName();
  const groupOf = useRequestedGroup();
  const subjectWords = useSubjectWords();
  const { labels, readable } = useFieldWords();

  function remarksOn(item) {
    const { changes, raisedOn, record, removeAt } = item;
    const fields = changes && listed(readable(changes).map((field) => labels[field]));

    return [
      changes?.id ? t('review:item.newRecord') : fields && t('review:item.changes', { fields }),
      raisedOn && t('review:item.changedSince'),
      removeAt && t('dosing:patch.wasDueAt', { when: format.dateTime(removeAt) }),
      ...WHEREABOUTS_FIELDS.map((field) => record[field] && `${labels[field]}: ${t(`fields:value.${record[field]}`)}`),
      ...voidedIn(item).map((entry) => t('review:item.voided', { name: entry.authorName, reason: entry.voidReason })),
    ];
  }

  return (items) => {
    const [{ entity, clientId, record }] = items;
    const subjects = items.map((item) => subjectWords(item.entity, datedSubject(item)));
    const served =
      groupOf(items[0]) ?? servedName({ clientName: record.clientName, ...subjectOfItem(items[0]), clientId });
    const kind = t(`fields:entity.${entity}`);

    return {
      flags: listed(items.flatMap(flagsOf).map((flag) => t(`flags:${flag}.title`))),
      client: served ?? (entity === 'clients' ? fullName(record) : kind),
      line: joinWithDots([
        listed(items.flatMap(authorsOf)),
        listed(subjects.map(({ what }) => what)) || kind,
        subjects[0].start,
      ]),
      remarks: uniq(compact(items.flatMap(remarksOn))).join('\n'),
    };
  };
}
