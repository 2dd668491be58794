import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { isCovered } from '#domain/visits/missed-punches.js';
import { visitSpan } from '#domain/visits/visit-span.js';
import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useServices } from '#src/hooks/use-services.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { forgetMissedPunch, selectMissedPunches } from '#src/visits/punch-thunks.js';
import { requestIfOvertaken } from '#src/visits/time-request-thunks.js';
import { useVisit } from '#src/visits/use-visit.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/** Offers a time request for each earlier punch that failed. `except` is a punch that PunchFailure already shows. */
export function MissedPunches({ except }) {
  return useSelector(selectMissedPunches)
    .filter((missed) => missed !== except)
    .map((missed) => <MissedPunch key={missed.at} missed={missed} />);
}

// A failed clock-out needs no notice while its visit has no end: the worker can still clock out, or UnendedVisits asks
// her for the time.
const awaitsEnd = (visit) => !visit.deleted && visitSpan(visit).end === null;

function MissedPunch({ missed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const words = useVisitWords();
  const today = useToday();
  const { crashReports } = useServices();
  const { side, at, service, requested } = missed;
  const { record: visit } = useVisit({ ...missed.visit, withRemoved: true });
  const covered = Boolean(visit) && isCovered(missed, visit);

  useEffect(() => {
    if (covered) dispatch(forgetMissedPunch(at));
  }, [at, covered, dispatch]);

  // If the automatic time request cannot be saved, the notice still offers to make it by hand.
  useEffect(() => {
    if (visit)
      dispatch(requestIfOvertaken(missed, visit, t('clock:missed.reason'))).catch((error) =>
        crashReports.capture(error, 'action'),
      );
  }, [crashReports, dispatch, missed, t, visit]);

  if (missed.visit && (!visit || covered || (side === 'out' && awaitsEnd(visit)))) return null;

  const time = words.timeOn(at, today);
  const client = (visit ?? service).clientName;
  const state = !visit ? 'noVisit' : visit.deleted ? 'removed' : side;
  const message = t(`clock:missed.message.${state}`, {
    client,
    span: visit && words.span(visit, today),
    start: visit && words.timeOn(visitSpan(visit).start, today),
  });
  const offer = visit ? t('clock:missed.request', { time }) : t('clock:requestThisVisit');
  const request = () =>
    navigation.navigate(routes.timeRequest, missed.visit ?? { known: { choice: service, inAt: at } });

  return (
    <Notice
      icon="clock-alert-outline"
      message={requested ? `${message} ${t('clock:missed.requested')}` : message}
      title={t(`clock:notPunched.${side}`, { time })}
      tone="warning"
    >
      <Row wrap>
        <Button
          compact
          style={FITS}
          title={requested ? t('clock:missed.change') : offer}
          variant="outline"
          onPress={request}
        />
        <Button
          compact
          title={requested ? t('common:ok') : t('clock:dismiss')}
          variant="clear"
          onPress={() => dispatch(forgetMissedPunch(at))}
        />
      </Row>
    </Notice>
  );
}

const FITS = { maxWidth: '100%' };
