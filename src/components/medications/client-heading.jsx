import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { waitingAllergies } from '#domain/handover/waiting-reports.js';
import { SafetyChips } from '#src/components/about/safety-chips.jsx';
import { Avatar } from '#src/components/avatar.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Allergies } from '#src/components/clients/allergies.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';

/**
 * Heads a client's doses with her name, date of birth, allergies, choking risk and code status. `withAvatar` is for a list of
 * several clients. The chips take the whole width, or they would push the dose off a small screen.
 */
export const ClientHeading = memo(function ClientHeading({ client, withAvatar }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const list = waitingAllergies(client).join('; ');

  return (
    <Column gap="xs">
      <Row>
        {withAvatar ? <Avatar name={fullName(client)} size={32} /> : null}
        <Row wrap align="baseline" style={styles.name}>
          <Text style={styles.words} variant="strong">
            {fullName(client)}
          </Text>
          <Text style={styles.words} variant="detail">
            {t('medications:born', { date: format.date(client.dob) })}
          </Text>
        </Row>
      </Row>
      <Row wrap gap="xs">
        <Allergies client={client} />
        {list ? <Chip icon="alert" label={t('medications:allergyWaiting', { list })} tone="danger" /> : null}
        <SafetyChips withTextures client={client} />
      </Row>
    </Column>
  );
});

const useStyles = makeStyles(() => ({ name: { flex: 1, rowGap: 0 }, words: { maxWidth: '100%' } }));
