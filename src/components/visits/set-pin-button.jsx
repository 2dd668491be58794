import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isFirstPin } from '#domain/clients/location-changes.js';
import { hasPin } from '#domain/clients/places.js';
import { punchesForPin } from '#domain/visits/pin-from-punch.js';
import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';

/** Offers a supervisor to make a punch of the visit its location's pin. It shows nothing unless a punch could be that. */
export function SetPinButton({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { record: location } = useRecord('locations', { id: visit.locationId });

  if (visit.place && location && isFirstPin(visit.place, location)) return <Notice message={t('places:pin.waiting')} />;
  if (punchesForPin(visit, location).length === 0) return null;

  return (
    <Button
      icon="map-marker-plus-outline"
      title={hasPin(location) ? t('places:pin.correct') : t('places:pin.set')}
      variant="outline"
      onPress={() => navigation.navigate(routes.pinFromPunch, { id: visit.id, day: visit.day })}
    />
  );
}
