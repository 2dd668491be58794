import { visitWarning } from '#domain/authorizations/unit-warnings.js';
import { unitRuleOf } from '#domain/authorizations/units.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useServices } from '#src/hooks/use-services.js';
import { useToday } from '#src/hooks/use-today.js';

import { useOutlooks } from './use-outlooks.js';

/** The UnitWarning for a visit under way, or for the client and service chosen for a clock-in, or null. */
export function useVisitWarning({ clientId, programId, serviceCode, day }) {
  const { clock } = useServices();
  const { weekStart } = useAccount().agency;
  const today = useToday();
  const { outlooks, loading } = useOutlooks(clientId);
  const rule = unitRuleOf(useRecordsById('programs').get(programId), serviceCode, clock.now());

  return loading ? null : visitWarning({ serviceCode, day: day ?? today }, { outlooks, rule, weekStart });
}
