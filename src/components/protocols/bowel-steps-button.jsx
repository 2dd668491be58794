import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { stepsOf } from '#domain/protocols/protocols.js';
import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { useRecordsById } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';

/** Opens a client's steps for days without a bowel movement, if she has any. */
export function BowelStepsButton({ clientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { length } = stepsOf(useRecordsById('clients').get(clientId), 'bowel');

  return length > 0 ? (
    <Row>
      <Button
        compact
        icon="format-list-numbered"
        title={t('protocols:seeSteps')}
        onPress={() => navigation.navigate(routes.protocols, { clientId, protocol: 'bowel' })}
      />
    </Row>
  ) : null;
}
