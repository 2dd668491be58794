import { useTranslation } from 'react-i18next';

import { hasPin } from '#domain/clients/places.js';
import { useActiveLocations } from '#src/about/use-active-locations.js';
import { Button } from '#src/components/button.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useServices } from '#src/hooks/use-services.js';

/** A client's addresses, each with Directions. `locationId` keeps one of them. */
export function GettingThere({ clientId, locationId }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const locations = useActiveLocations(clientId).filter(({ id }) => !locationId || id === locationId);
  const directions = useAction(
    (location) => device.openMaps(hasPin(location) ? `${location.lat},${location.lng}` : location.address),
    { failure: t('about:noMaps') },
  );

  if (locations.length === 0) return null;

  return (
    <Section title={t('about:gettingThere')}>
      <RowGroup>
        {locations.map((location) => (
          <ListRow
            key={location.id}
            detail={location.address}
            right={
              <Button
                compact
                icon="directions"
                label={`${t('about:directions')}, ${location.label}`}
                title={t('about:directions')}
                variant="outline"
                onPress={() => directions.run(location)}
              />
            }
            title={location.label}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
