import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useStillToRecord } from '#src/visits/use-still-to-record.js';

export function StillToRecord({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useStillToRecord(visit);

  if (items.length === 0) return null;

  return (
    <Section title={t('clock:stillToRecord.title')}>
      <RowGroup>
        {items.map(({ id, icon, title, route, params }) => (
          <ListRow key={id} icon={icon} title={title} onPress={() => navigation.navigate(route, params)} />
        ))}
      </RowGroup>
    </Section>
  );
}
