import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';

export function StillToRecord({ items }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
