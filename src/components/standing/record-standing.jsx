import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { standingOf } from '#domain/standing/standing.js';
import { Notice } from '#src/components/notice.jsx';
import { routes } from '#src/navigation/routes.js';
import { useOwnWork } from '#src/standing/use-own-work.js';

import { ChangeLines } from './change-lines.jsx';
import { DecisionNotice } from './decision-notice.jsx';

/**
 * For a record's own screen: says that the user's change was not accepted or waits for a supervisor, and lists the
 * decisions on the record. A set-up record is in use long after a decision on it, so with `setUp` only unseen decisions
 * are listed. `withoutAcknowledged` is for a screen that shows the supervisor's note itself.
 */
export function RecordStanding({ record, setUp, withoutAcknowledged }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const work = useOwnWork();

  if (!record) return null;

  const decisions = work
    .decisionsOn(record.id)
    .filter((decision) => !setUp || work.unseen.includes(decision))
    .filter(({ kind }) => !withoutAcknowledged || kind !== 'acknowledged');

  return (
    <>
      {standingOf(record, work).state === 'notAccepted' ? (
        <Notice
          action={{ title: t('sync:title'), onPress: () => navigation.navigate(routes.unsentWork) }}
          message={t('standing:notAccepted')}
          title={t('standing:state.notAccepted')}
          tone="danger"
        />
      ) : null}
      {work.waiting
        .filter(({ recordId }) => recordId === record.id)
        .map(({ id, cause, changes }) => (
          <Notice
            key={id}
            icon="account-clock-outline"
            message={t(`sync:setAside.${cause}`)}
            title={t('standing:state.waiting')}
            tone="warning"
          >
            {changes.id ? null : <ChangeLines changes={changes} label={t('standing:notYetApplied')} />}
          </Notice>
        ))}
      {decisions.map((decision) => (
        <DecisionNotice key={decision.id} decision={decision} />
      ))}
    </>
  );
}
