import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { PROTOCOLS, protocolsOf, stepsOf } from '#domain/protocols/protocols.js';
import { Button } from '#src/components/button.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ProtocolSteps } from '#src/components/protocols/protocol-steps.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { useStartTimer } from '#src/protocols/use-start-timer.js';
import { useBowelGap } from '#src/readings/use-bowel-gap.js';

/** A client's protocols, or only the one in `params.protocol`. */
export function ProtocolsScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { isSupervisor } = useAccount();
  const start = useStartTimer(params.clientId);
  const gap = useBowelGap(params.clientId);
  const result = useRecord('clients', { id: params.clientId });
  const client = result.record;

  if (!client) return <MissingRecord result={result} title={t('protocols:title')} />;

  const offered = isSupervisor ? Object.keys(PROTOCOLS) : protocolsOf(client);
  const shown = params.protocol ? [params.protocol] : offered;

  return (
    <Screen
      footer={shown.includes('seizure') ? <Button {...start} variant="dangerOutline" /> : null}
      subtitle={fullName(client)}
      title={t('protocols:title')}
    >
      <RecordStanding setUp record={client} />
      {shown.map((protocol) => (
        <Protocol
          key={protocol}
          client={client}
          protocol={protocol}
          since={protocol === 'bowel' ? gap?.since : undefined}
        />
      ))}
      <Text variant="detail">{t('protocols:source')}</Text>
    </Screen>
  );
}

function Protocol({ client, protocol, since }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSupervisor } = useAccount();
  const { limit } = PROTOCOLS[protocol];
  const steps = stepsOf(client, protocol);
  const name = t(`protocols:name.${protocol}`);
  const title = steps.length > 0 ? t('common:edit') : t('protocols:write');
  const edit = {
    title,
    label: `${title}: ${name}`,
    onPress: () => navigation.navigate(routes.protocolEditor, { id: client.id, clientId: client.id, protocol }),
  };

  function whenShown() {
    if (steps.length === 0) return <Text color="muted">{t('protocols:noSteps')}</Text>;
    if (limit && !client[limit]) return <Notice message={t('protocols:noLimit')} tone="warning" />;

    return <Text color="muted">{t(`protocols:when.${protocol}`, { count: client[limit] })}</Text>;
  }

  return (
    <Section action={isSupervisor ? edit : undefined} gap="sm" title={name}>
      {whenShown()}
      {steps.length > 0 ? <ProtocolSteps clientId={client.id} protocol={protocol} since={since} steps={steps} /> : null}
    </Section>
  );
}
