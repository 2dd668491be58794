import pick from 'lodash/pick.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { hasPin, placeIdOf } from '#domain/clients/places.js';
import { distanceM } from '#domain/visits/geofence.js';
import { isWeakFix } from '#domain/visits/gps-fix.js';
import { punchesForPin } from '#domain/visits/pin-from-punch.js';
import { useOtherPlaces } from '#src/clients/use-other-places.js';
import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { Text } from '#src/components/text.jsx';
import { PinOutcome } from '#src/components/visits/pin-outcome.jsx';
import { PunchMap } from '#src/components/visits/punch-map.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useServices } from '#src/hooks/use-services.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';
import { useVisit } from '#src/visits/use-visit.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/** Makes the position of a visit's clock-in or clock-out the pin of its location. */
export function PinFromPunchScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const title = t('places:pin.title');
  const visit = useVisit(params);
  const location = useRecord('locations', { id: visit.record?.locationId });
  const missing = [visit, location].find(({ record }) => !record);

  if (missing) return <MissingRecord result={missing} title={title} />;

  const punches = punchesForPin(visit.record, location.record);

  return (
    <Screen subtitle={visit.record.clientName} title={title}>
      {punches.length > 0 ? (
        <PinChoice location={location.record} punches={punches} visit={visit.record} onSaved={navigation.goBack} />
      ) : (
        <EmptyState
          icon="map-marker-check-outline"
          message={t('places:pin.toChange')}
          title={t('places:pin.changed')}
        />
      )}
    </Screen>
  );
}

function PinChoice({ visit, location, punches, onSaved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const format = useFormat();
  const words = useVisitWords();
  const { clock } = useServices();
  const [chosen, choose] = useState();
  const { side, at, fix } = punches.find((punch) => punch.side === chosen) ?? punches[0];
  const pin = pick(fix, 'lat', 'lng');
  const housemates = useOtherPlaces(location.id).find(({ id }) => id === placeIdOf(location));
  const source = joinWithDots([t(`history:punch.title.${side}`), visit.authorName, format.dateTime(at)]);

  const saving = useAction(async () => {
    const reason = joinWithDots([source, words.accuracy(fix)]);

    await dispatch(editRecord('locations', location, { ...pin, correctedAt: clock.now() }, { reason }));
    toast(t('places:pin.saved'));
    onSaved();
  });

  // The button comes last and not in the footer, so that the supervisor sees the result first.
  return (
    <>
      <Text level={2} variant="heading">
        {t('places:pin.question', { place: location.address || location.label })}
      </Text>
      {punches.length > 1 ? (
        <Segmented
          label={t('places:pin.which')}
          options={['in', 'out'].map((value) => ({ value, label: t(`history:punch.title.${value}`) }))}
          value={side}
          onChange={choose}
        />
      ) : null}
      <PunchMap place={{ ...location, ...pin }} visit={visit} />
      <Column gap="xs">
        <Text variant="strong">{words.accuracy(fix)}</Text>
        <Text variant="detail">{source}</Text>
        {hasPin(location) ? (
          <Text>{t('places:pin.moves', { distance: words.distance(distanceM(fix, location)) })}</Text>
        ) : null}
        {housemates ? <Text>{t('places:pin.alsoFor', { names: housemates.names })}</Text> : null}
      </Column>
      {isWeakFix(fix) ? <Notice message={t('places:pin.weak')} tone="warning" /> : null}
      <PinOutcome fix={fix} locations={[location, ...(housemates?.locations ?? [])]} />
      <Button busy={saving.busy} title={t('places:pin.use')} onPress={saving.run} />
    </>
  );
}
