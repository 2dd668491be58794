import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { segmentsLength, segmentsOf } from '#domain/groups/care.js';
import { wasPresent } from '#domain/groups/client-visits.js';
import { isClockedIn } from '#domain/visits/visit-span.js';
import { timeLeftOut } from '#domain/waiver/waiver-units.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { presenceLabel } from '#src/groups/group-words.js';
import { useResidents } from '#src/groups/use-residents.js';
import { useFormat } from '#src/hooks/use-format.js';
import { routes } from '#src/navigation/routes.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/** Who was present, on a visit's own screen. It takes no room for a client who lives alone. */
export function VisitGroup({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useVisitWords();
  const { records, isGroup, loading, complete, downloading } = useResidents(visit);
  const members = records.map((resident) => resident.visit).filter(wasPresent);
  const hasLength = !isClockedIn(visit) && !visit.deleted;
  const change = {
    title: t('common:edit'),
    label: t('groups:change'),
    onPress: () => navigation.navigate(routes.group, { id: visit.id, day: visit.day }),
  };

  function detailOf(one) {
    const leftOut = timeLeftOut(one);

    return [
      presenceLabel(t, words, one),
      leftOut > 0 && t('groups:billedElsewhere', { length: format.duration(leftOut) }),
    ]
      .filter(Boolean)
      .join('\n');
  }

  if (loading || (!isGroup && records.length < 2)) return null;

  return (
    <Section
      action={visit.deleted ? null : change}
      title={t(isClockedIn(visit) ? 'groups:title.open' : 'groups:title.ended')}
    >
      {complete ? null : <NotDownloaded downloading={downloading} />}
      <RowGroup>
        {members.map((one) => (
          <ListRow
            key={one.clientId}
            detail={detailOf(one)}
            title={one.clientName}
            value={hasLength ? format.duration(segmentsLength(segmentsOf(one))) : null}
          />
        ))}
        {members.length === 0 ? <ListRow title={t('groups:nobody')} /> : null}
      </RowGroup>
    </Section>
  );
}
