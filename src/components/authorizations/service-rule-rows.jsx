import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DEFAULT_SERVICE_RULE, serviceRulesIn } from '#domain/authorizations/units.js';
import { nameWithCode, serviceNameIn } from '#domain/clients/service-names.js';
import { serviceRuleText } from '#src/authorizations/authorization-words.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';

/** In a saved program's form, each service with how it is counted. */
export function ServiceRuleRows({ programId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { record: program } = useRecord('programs', { id: programId });

  return program?.serviceCodes.length > 0 ? (
    <Section title={t('fields:name.serviceRules')}>
      <RowGroup>
        {program.serviceCodes.map((code) => (
          <ListRow
            key={code}
            detail={serviceRuleText(t, format, serviceRulesIn(program, code).at(-1) ?? DEFAULT_SERVICE_RULE)}
            title={nameWithCode(serviceNameIn(program, code), code)}
            onPress={() => navigation.navigate(routes.serviceRuleEditor, { id: programId, code })}
          />
        ))}
      </RowGroup>
    </Section>
  ) : null;
}
