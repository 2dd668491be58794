import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { wasPresent } from '#domain/groups/client-visits.js';
import { isStillPresent } from '#domain/groups/stays.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { GROUP_ICON } from '#src/groups/group-words.js';
import { useResidents } from '#src/groups/use-residents.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';

/** The way to tick who is present during an open visit. It takes no room at the home of a client who lives alone. */
export function WhoIsHereRow({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records, isGroup, loading } = useResidents(visit);
  const members = records.map((resident) => resident.visit).filter(wasPresent);
  const gone = members.filter(({ stays }) => !isStillPresent(stays)).map(({ clientName }) => clientName);
  const counts = joinWithDots([
    t('groups:here', { count: members.length - gone.length }),
    gone.length > 0 && t('groups:gone', { names: gone.join(', ') }),
  ]);

  if (loading || (!isGroup && records.length < 2)) return null;

  return (
    <RowGroup>
      <ListRow
        detail={isGroup ? counts : t('groups:tickHint')}
        icon={GROUP_ICON}
        title={t('groups:title.open')}
        onPress={() => navigation.navigate(routes.group, { id: visit.id, day: visit.day })}
      />
    </RowGroup>
  );
}
