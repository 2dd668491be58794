import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasPin } from '#domain/clients/places.js';
import { punchesForPin } from '#domain/visits/pin-from-punch.js';
import { Button } from '#src/components/button.jsx';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';

/** Offers a supervisor to make a punch of the visit its location's pin. It shows nothing unless a punch could be that. */
export function SetPinButton({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { record: location } = useRecord('locations', { id: visit.locationId });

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
