import maxBy from 'lodash/maxBy.js';
import uniq from 'lodash/uniq.js';

import { isForService } from '#domain/authorizations/authorizations.js';
import { unitRuleOf } from '#domain/authorizations/units.js';
import { serviceNameAmong } from '#domain/clients/service-names.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useServices } from '#src/hooks/use-services.js';

/** The `codes` of a client's programs, and `serviceOf({ serviceCode, modifiers })`, which gives { name, unitLength, isOffered }. */
export function useClientServices(clientId) {
  const { clock } = useServices();
  const programsById = useRecordsById('programs');
  const programs = (useRecordsById('clients').get(clientId)?.programIds ?? []).flatMap(
    (id) => programsById.get(id) ?? [],
  );
  const codes = uniq(programs.flatMap(({ serviceCodes }) => serviceCodes));

  function serviceOf(coded) {
    const code = maxBy(
      codes.filter((listed) => isForService(coded, listed)),
      'length',
    );
    const program = programs.find(({ serviceCodes }) => serviceCodes.includes(code));

    return {
      name: serviceNameAmong(programs, code),
      unitLength: unitRuleOf(program, code, clock.now()).unitLength,
      isOffered: Boolean(program),
    };
  }

  return { codes, serviceOf };
}
