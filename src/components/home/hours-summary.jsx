import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { periods } from '#domain/calendar/periods.js';
import { HOME_PERIODS } from '#domain/pay/hour-totals.js';
import { Row } from '#src/components/layout/row.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { HoursStat } from '#src/components/visits/hours-stat.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { useOwnHours, useTeamHours } from '#src/pay/use-home-hours.js';
import { EVERYONE } from '#src/visits/visit-filters.js';

/** A caregiver's hours today and this week. */
export function HoursSummary() {
  return <Summary {...useOwnHours()} userId={useAccount().user.id} />;
}

/** For a supervisor: the whole agency's, or one worker's. */
export function AgencyHours({ userId }) {
  return <Summary {...useTeamHours(userId)} userId={userId} />;
}

function Summary({ hours, isRunning, result, userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { weekStart } = useAccount().agency;
  const today = useToday();
  const periodOf = (preset) => periods[preset](today, weekStart);

  return (
    <Section detail={isRunning ? t('home:hours.endedOnly') : undefined} title={t('home:hours.title')}>
      <Row wrap gap="md">
        {HOME_PERIODS.map((preset) => (
          <HoursStat
            key={preset}
            hours={hours[preset]}
            label={t(`common:range.presets.${preset}`)}
            result={result}
            onPress={() => navigation.navigate(routes.timeHistory, { userId: userId ?? EVERYONE, ...periodOf(preset) })}
          />
        ))}
      </Row>
    </Section>
  );
}
