import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { wholeMinute } from '#domain/corrections.js';
import { visitSpan } from '#domain/visit-span.js';
import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useVisitWords } from '#src/components/visits/use-visit-words.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { forgetMissedPunch, selectMissedPunches } from '#src/store/punches.js';

/** Offers to request the time of each earlier punch that failed. `except` is one that another notice already covers. */
export function MissedPunches({ except }) {
  return useSelector(selectMissedPunches)
    .filter((missed) => missed !== except)
    .map((missed) => <MissedPunch key={missed.at} missed={missed} />);
}

// Whether the visit now counts this time, as after a supervisor's correction.
function isCovered({ side, at }, visit) {
  const { start, end } = visitSpan(visit);

  return !visit.deleted && (side === 'in' ? start <= at : end >= wholeMinute(at));
}

// She can still clock out of an open visit, and Home already asks about one that has no end.
const awaitsEnd = (visit) => !visit.deleted && visitSpan(visit).end === null;

function MissedPunch({ missed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const words = useVisitWords();
  const today = useToday();
  const { side, at, service } = missed;
  const { record: visit } = useRecord('visits', { ...missed.visit, withRemoved: true });
  const covered = Boolean(visit) && isCovered(missed, visit);

  useEffect(() => {
    if (covered) dispatch(forgetMissedPunch(at));
  }, [at, covered, dispatch]);

  if (missed.visit && (!visit || covered || (side === 'out' && awaitsEnd(visit)))) return null;

  const time = words.timeOn(at, today);
  const client = (visit ?? service).clientName;
  const state = !visit ? 'noVisit' : visit.deleted ? 'removed' : side;
  const request = () =>
    navigation.navigate(routes.timeRequest, missed.visit ?? { known: { choice: service, inAt: at } });

  return (
    <Notice
      icon="clock-alert-outline"
      message={t(`clock:missed.message.${state}`, {
        client,
        span: visit && words.span(visit, today),
        start: visit && words.timeOn(visitSpan(visit).start, today),
      })}
      title={t(`clock:notPunched.${side}`, { time })}
      tone="warning"
    >
      <Row wrap>
        <Button
          compact
          style={FITS}
          title={visit ? t('clock:missed.request', { time }) : t('clock:requestThisVisit')}
          variant="outline"
          onPress={request}
        />
        <Button compact title={t('clock:dismiss')} variant="clear" onPress={() => dispatch(forgetMissedPunch(at))} />
      </Row>
    </Notice>
  );
}

const FITS = { maxWidth: '100%' };
