import pick from 'lodash/pick.js';
import { useTranslation } from 'react-i18next';

import { contactsInOrder, hasAbout, limitsTreatment } from '#domain/about/about.js';
import { fullName } from '#domain/clients/clients.js';
import { codeStatusLines, contactRoleLabel, dietLines, riskLabels } from '#src/about/about-words.js';
import { ContactList } from '#src/components/about/contact-list.jsx';
import { FactList } from '#src/components/about/fact-list.jsx';
import { GettingThere } from '#src/components/about/getting-there.jsx';
import { SafetyChips } from '#src/components/about/safety-chips.jsx';
import { Button } from '#src/components/button.jsx';
import { Allergies } from '#src/components/clients/allergies.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ProtocolsRow } from '#src/components/protocols/protocols-row.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { RecordFields } from '#src/components/records/record-fields.jsx';
import { ScheduleRow } from '#src/components/shifts/schedule-row.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { ClientTasksRow } from '#src/components/tasks/client-tasks-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';

const RECORD_FIELDS = [
  ...['dob', 'gender', 'recordNo', 'programIds', 'sourceIds'],
  ...['waiverType', 'waiverId', 'waiverStart', 'waiverEnd', 'archived'],
];

export function AboutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { agency, isSupervisor } = useAccount();
  const { clientId } = route.params;
  const result = useRecord('clients', { id: clientId });
  const client = result.record;

  if (!client) return <MissingRecord result={result} title={t('about:title')} />;

  const fact = (field, lines = [client[field]], danger = false) => ({
    label: t(`fields:name.${field}`),
    lines,
    danger,
  });
  const contacts = [
    ...contactsInOrder(client).map((contact) => ({ ...contact, role: contactRoleLabel(t, contact) })),
    agency.onCallPhone && { name: agency.name, role: t('fields:name.onCallPhone'), phone: agency.onCallPhone },
  ].filter(Boolean);
  const edit = () => navigation.navigate(routes.aboutEditor, { id: clientId, clientId });

  function openProfile() {
    if (navigation.getState().routes.at(-2)?.name === routes.client) navigation.goBack();
    else navigation.navigate(routes.client, { clientId });
  }

  return (
    <Screen
      actions={[
        { icon: 'account-outline', label: t('about:profile'), onPress: openProfile },
        isSupervisor && { icon: 'pencil-outline', label: t('about:form.title'), onPress: edit },
      ]}
      footer={
        <Button
          icon="hospital-box-outline"
          title={t('about:sheet.title')}
          variant="outline"
          onPress={() => navigation.navigate(routes.hospitalSheet, { clientId })}
        />
      }
      subtitle={fullName(client)}
      title={t('about:title')}
    >
      <RecordStanding setUp record={client} />
      <Row wrap gap="xs">
        <Allergies client={client} />
        <SafetyChips client={client} />
      </Row>
      {hasAbout(client) ? null : (
        <Notice
          action={isSupervisor ? { title: t('about:empty.action'), onPress: edit } : undefined}
          message={isSupervisor ? t('about:empty.supervisor') : t('about:empty.caregiver')}
          tone="neutral"
        />
      )}
      {client.howToGetIn ? (
        <Notice icon="key-outline" message={client.howToGetIn} title={t('fields:name.howToGetIn')} />
      ) : null}
      <FactList facts={[fact('preferredName'), fact('spokenLanguage'), fact('communication')]} />
      <GettingThere clientId={clientId} />
      <ContactList contacts={contacts} />
      {hasAbout(client) ? (
        <Section title={t('about:health')}>
          <FactList
            facts={[
              fact('codeStatus', codeStatusLines(t, client), limitsTreatment(client)),
              fact('risks', riskLabels(t, client), true),
              fact('diet', dietLines(t, client)),
              fact('mobility'),
              fact('diagnoses', client.diagnoses ?? []),
            ]}
          />
        </Section>
      ) : null}
      <ProtocolsRow clientId={clientId} />
      <ScheduleRow clientId={clientId} />
      <ClientTasksRow clientId={clientId} />
      <Section title={t('about:record')}>
        <RecordFields record={pick(client, RECORD_FIELDS)} />
      </Section>
      {isSupervisor ? (
        <Button
          icon="file-chart-outline"
          title={t('profile:reports')}
          variant="outline"
          onPress={() => navigation.navigate(routes.reports, { clientId })}
        />
      ) : null}
    </Screen>
  );
}
