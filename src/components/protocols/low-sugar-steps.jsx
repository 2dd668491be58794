import { useTranslation } from 'react-i18next';

import { MINUTE } from '#domain/calendar/days.js';
import { callsForLowSugarSteps, stepsOf } from '#domain/protocols/protocols.js';
import { EmergencyCalls } from '#src/components/events/emergency-calls.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { useNow } from '#src/hooks/use-now.js';
import { useRecordsById } from '#src/hooks/use-record.js';

import { ProtocolSteps } from './protocol-steps.jsx';

// A worker may treat first and type the reading afterwards.
const DOSE_BEFOREHAND = 10 * MINUTE;

/** The client's steps for low sugar, if this reading calls for them. */
export function LowSugarSteps({ reading }) {
  const { t } = useTranslation();
  const now = useNow();
  const steps = stepsOf(useRecordsById('clients').get(reading.clientId), 'lowSugar');

  return steps.length > 0 && callsForLowSugarSteps(reading, now) ? (
    <Section title={t('fields:name.lowSugarSteps')}>
      <ProtocolSteps
        clientId={reading.clientId}
        protocol="lowSugar"
        since={reading.at - DOSE_BEFOREHAND}
        steps={steps}
      />
      <EmergencyCalls />
    </Section>
  ) : null;
}
