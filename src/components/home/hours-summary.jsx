import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { periods } from '#domain/calendar/periods.js';
import { isClockedIn } from '#domain/visits/visit-span.js';
import { Row } from '#src/components/layout/row.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { HoursStat } from '#src/components/visits/hours-stat.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { usePaidTime } from '#src/pay/use-paid-time.js';
import { useTimeWorked } from '#src/visits/use-time-worked.js';
import { EVERYONE } from '#src/visits/visit-filters.js';

/** A worker's hours today and this week. Without a `userId`, the whole agency's. */
export function HoursSummary({ userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { weekStart } = useAccount().agency;
  const today = useToday();
  const periodOf = (preset) => periods[preset](today, weekStart);
  const worked = useTimeWorked({ userId, ...periodOf('thisWeek') });
  const { pay } = usePaidTime({ userId, ...periodOf('thisWeek') });

  return (
    <Section
      detail={worked.visits.some(isClockedIn) ? t('home:hours.endedOnly') : undefined}
      title={t('home:hours.title')}
    >
      <Row wrap gap="md">
        {['today', 'thisWeek'].map((preset) => (
          <HoursStat
            key={preset}
            label={t(`common:range.presets.${preset}`)}
            pay={pay}
            period={periodOf(preset)}
            worked={worked}
            onPress={() => navigation.navigate(routes.timeHistory, { userId: userId ?? EVERYONE, ...periodOf(preset) })}
          />
        ))}
      </Row>
    </Section>
  );
}
