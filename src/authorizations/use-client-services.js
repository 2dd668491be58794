import max from 'lodash/max.js';
import min from 'lodash/min.js';
import uniq from 'lodash/uniq.js';

import { serviceFor } from '#domain/authorizations/authorizations.js';
import { unitRuleOf } from '#domain/authorizations/units.js';
import { instantOf } from '#domain/calendar/days.js';
import { serviceNameAmong } from '#domain/clients/service-names.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useToday } from '#src/hooks/use-today.js';

/** The `codes` of a client's programs, and `serviceOf(authorization)`, which gives { name, unitLength, isOffered }. */
export function useClientServices(clientId) {
  const { timezone } = useAccount().agency;
  const today = useToday();
  const programsById = useRecordsById('programs');
  const programs = (useRecordsById('clients').get(clientId)?.programIds ?? []).flatMap(
    (id) => programsById.get(id) ?? [],
  );
  const codes = uniq(programs.flatMap(({ serviceCodes }) => serviceCodes));

  function serviceOf(coded) {
    const { program, code } = serviceFor(coded, programs);
    // An authorization that has ended, or not begun, is in the unit of its own days.
    const day = min([max([today, coded.firstDay]), coded.lastDay]);

    return {
      name: serviceNameAmong(programs, code),
      unitLength: unitRuleOf(program, code, instantOf(day, '00:00', timezone)).unitLength,
      isOffered: Boolean(program),
    };
  }

  return { codes, serviceOf };
}
