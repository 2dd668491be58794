import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useLooseEnds } from '#src/visits/use-loose-ends.js';

export function LooseEnds({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ends = useLooseEnds(visit);

  if (ends.length === 0) return null;

  return (
    <Section title={t('clock:looseEnds.title')}>
      <RowGroup>
        {ends.map(({ id, icon, title, route, params }) => (
          <ListRow key={id} icon={icon} title={title} onPress={() => navigation.navigate(route, params)} />
        ))}
      </RowGroup>
    </Section>
  );
}
