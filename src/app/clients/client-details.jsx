import omit from 'lodash/omit.js';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Allergies } from '#src/components/clients/allergies.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { RecordFields } from '#src/components/records/record-fields.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecord } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';

export function ClientDetailsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isSupervisor } = useAccount();
  const { clientId } = route.params;
  const result = useRecord('clients', { id: clientId });
  const places = useRecords('locations', { clientId }).records.filter(({ archived }) => !archived);

  if (!result.record) return <MissingRecord result={result} title={t('profile:details')} />;

  return (
    <Screen title={t('profile:details')}>
      <Row>
        <Allergies client={result.record} />
      </Row>
      <RecordFields record={omit(result.record, 'allergies')} />
      {places.length > 0 ? (
        <Section title={t('roster:location.list')}>
          <RowGroup>
            {places.map(({ id, label, address }) => (
              <ListRow key={id} detail={address} icon="map-marker-outline" title={label} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      {isSupervisor ? (
        <Button
          icon="file-chart-outline"
          title={t('profile:reports')}
          variant="outline"
          onPress={() => navigation.navigate(routes.reports, { clientId })}
        />
      ) : null}
    </Screen>
  );
}
