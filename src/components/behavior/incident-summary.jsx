import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { namesInUse } from '#domain/typing/names-in-use.js';
import { useCountedIncidents } from '#src/behavior/use-counted-incidents.js';
import { useRecentIncidents } from '#src/behavior/use-recent-incidents.js';
import { Row } from '#src/components/layout/row.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Stat } from '#src/components/stat.jsx';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';

/** For a caregiver's Home. */
export function IncidentSummary() {
  return <Summary {...useRecentIncidents()} />;
}

/** For a supervisor's Home: everyone's, or one worker's. */
export function AgencyIncidents({ userId }) {
  return <Summary {...useCountedIncidents(userId)} userId={userId} />;
}

function Summary({ records, loading, complete, downloading, userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const injuries = records.filter(({ injury }) => injury).length;
  const commonest = namesInUse(records, 'type')
    .slice(0, 3)
    .map(({ name, count }) => `${name} ${count}`);

  if (loading) return null;

  return (
    <Section title={t('behavior:tab')}>
      {complete ? (
        <Row>
          <Stat
            detail={joinWithDots([...commonest, injuries > 0 && t('behavior:withInjury', { injuries })])}
            label={t('behavior:recent')}
            value={records.length}
            onPress={() => navigation.navigate(routes.recentIncidents, { userId })}
          />
        </Row>
      ) : (
        <NotDownloaded downloading={downloading} />
      )}
    </Section>
  );
}
