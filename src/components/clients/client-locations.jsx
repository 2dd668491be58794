import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { hasPin } from '#domain/clients/places.js';
import { Button } from '#src/components/button.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { useRecords } from '#src/hooks/use-records.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';

export function ClientLocations({ clientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records, loading } = useRecords('locations', { clientId });
  const open = (id) => navigation.navigate(routes.locationEditor, { clientId, id });

  return (
    <Section title={t('roster:location.list')}>
      {loading || records.some(({ archived }) => !archived) ? null : (
        <Notice message={t('roster:location.needed')} tone="warning" />
      )}
      {records.length > 0 ? (
        <RowGroup>
          {sortBy(records, 'archived', 'label').map((place) => (
            <ListRow
              key={place.id}
              detail={
                place.archived
                  ? t('roster:archive.done')
                  : joinWithDots([place.address, !hasPin(place) && t('places:noPinYet')])
              }
              icon="map-marker-outline"
              right={<SyncBadge record={place} />}
              title={place.label}
              onPress={() => open(place.id)}
            />
          ))}
        </RowGroup>
      ) : null}
      <Button icon="plus" title={t('roster:location.add')} variant="outline" onPress={() => open()} />
    </Section>
  );
}
