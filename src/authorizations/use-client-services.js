import uniq from 'lodash/uniq.js';

import { isSameCode } from '#domain/authorizations/authorizations.js';
import { unitRuleOf } from '#domain/authorizations/units.js';
import { serviceNameAmong } from '#domain/clients/service-names.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useServices } from '#src/hooks/use-services.js';

/** The service `codes` of a client's programs, and `serviceOf(code)`, which gives one's { name, unitLength, isOffered }. */
export function useClientServices(clientId) {
  const { clock } = useServices();
  const programsById = useRecordsById('programs');
  const programs = (useRecordsById('clients').get(clientId)?.programIds ?? []).flatMap(
    (id) => programsById.get(id) ?? [],
  );
  const codes = uniq(programs.flatMap(({ serviceCodes }) => serviceCodes));

  function serviceOf(typed) {
    const code = codes.find((listed) => isSameCode(listed, typed));
    const program = programs.find(({ serviceCodes }) => serviceCodes.includes(code));

    return {
      name: serviceNameAmong(programs, code),
      unitLength: unitRuleOf(program, code, clock.now()).unitLength,
      isOffered: Boolean(program),
    };
  }

  return { codes, serviceOf };
}
