import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { wholeMinute } from '#domain/visits/corrections.js';
import { earlierTry } from '#domain/visits/missed-punches.js';
import { isTooOldToSave } from '#domain/visits/punches.js';
import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useNow } from '#src/hooks/use-now.js';
import { useServices } from '#src/hooks/use-services.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { forgetMissedPunch, saveFailedPunch, selectMissedPunches, selectPunch } from '#src/visits/punch-thunks.js';
import { useEndWithoutPunch } from '#src/visits/use-end-without-punch.js';
import { usePunch } from '#src/visits/use-punch.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

import { MissedPunches } from './missed-punches.jsx';

const FIXED_IN_SETTINGS = ['approximate', 'denied', 'disabled'];

/**
 * Says why the last punch was not saved and what the worker can do, above the notices of earlier failed punches.
 * `visit` is her open visit, if any.
 */
export function PunchFailure({ visit }) {
  const punch = useSelector(selectPunch);
  const stillMatters = punch?.side === 'in' ? !visit : visit?.id === punch?.visitId;
  const missed = useSelector(selectMissedPunches);
  const first = punch && stillMatters ? earlierTry(missed, punch) : null;

  return (
    <>
      {punch?.failure && stillMatters ? <Failure firstAt={(first ?? punch).at} punch={punch} visit={visit} /> : null}
      <MissedPunches except={first} />
    </>
  );
}

function Failure({ punch, firstAt, visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const words = useVisitWords();
  const now = useNow();
  const today = useToday();
  const { location } = useServices();
  const { noGpsAllowed } = useAccount().user;
  const { run } = usePunch();
  const openSettings = useAction(() => location.openSettings()).run;
  const endWithoutPunch = useEndWithoutPunch();
  const { side, at, service, failure } = punch;
  const savable = !isTooOldToSave(punch, now);

  const save = () => run(saveFailedPunch());
  const request = () => navigation.navigate(routes.timeRequest, { known: { choice: service, inAt: firstAt } });

  const message = [
    t(`clock:notPunched.${side}`, { time: words.timeOn(at, today) }),
    firstAt < wholeMinute(at) && t('clock:missed.firstTried', { time: words.timeOn(firstAt, today) }),
    t(`clock:failureMessage.${failure}`),
  ];

  function nextStep() {
    if (savable && failure === 'notSaved') return { title: t('common:retry'), onPress: save };
    if (savable && noGpsAllowed) return { title: t(`clock:withoutGps.${side}`), onPress: save };
    if (side === 'in') return { title: t('clock:requestThisVisit'), onPress: request };

    return { title: t('clock:end.action'), onPress: () => endWithoutPunch(visit, { outAt: at }) };
  }

  return (
    <Notice
      announce
      icon="map-marker-off-outline"
      message={message.filter(Boolean).join(' ')}
      title={t(`clock:failureTitle.${failure}`)}
      tone="danger"
    >
      <Row wrap>
        {FIXED_IN_SETTINGS.includes(failure) ? (
          <Button compact title={t('clock:openSettings')} onPress={openSettings} />
        ) : null}
        <Button compact style={FITS} variant="outline" {...nextStep()} />
        <Button
          compact
          title={t('clock:dismiss')}
          variant="clear"
          onPress={() => dispatch(forgetMissedPunch(firstAt))}
        />
      </Row>
    </Notice>
  );
}

const FITS = { maxWidth: '100%' };
