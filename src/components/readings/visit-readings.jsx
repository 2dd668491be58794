import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { routes } from '#src/navigation/routes.js';
import { useReadingsToday } from '#src/readings/use-readings-today.js';

import { BowelGapNotice } from './bowel-gap-notice.jsx';

/** Home's way to the readings of the client being visited. It takes no room if she has no limits and no recent readings. */
export function VisitReadings({ clientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useReadingsToday(clientId);

  return today ? (
    <>
      <BowelGapNotice clientId={clientId} />
      <RowGroup>
        <ListRow
          {...today}
          icon="heart-pulse"
          title={t('readings:title')}
          onPress={() => navigation.navigate(routes.readings, { clientId })}
        />
      </RowGroup>
    </>
  ) : null;
}
