import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { nameWithCode, serviceNameIn } from '#domain/clients/service-names.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';
import { useStandingLabel } from '#src/standing/use-standing.js';

export function ProgramsScreen({ navigation }) {
  const { t } = useTranslation();
  const programs = useRecords('programs');
  const clients = useRecords('clients').records;
  const open = (id) => navigation.navigate(routes.programEditor, { id });

  function renderItem({ item: program }) {
    const count = clients.filter(({ archived, programIds }) => !archived && programIds.includes(program.id)).length;
    const detail = program.archived ? t('roster:archive.done') : t('roster:program.clients', { count });

    return <ProgramCard detail={detail} program={program} onPress={() => open(program.id)} />;
  }

  return (
    <Screen scroll={false} title={t('roster:program.list')}>
      <RecordList
        data={sortBy(programs.records, 'archived', 'name')}
        empty={{
          icon: 'folder-heart-outline',
          title: t('roster:program.empty'),
          message: t('roster:program.emptyDetail'),
        }}
        header={<AddBar title={t('roster:program.add')} onPress={() => open()} />}
        renderItem={renderItem}
        result={programs}
      />
    </Screen>
  );
}

function ProgramCard({ program, detail, onPress }) {
  const standing = useStandingLabel(program);
  const services = program.serviceCodes.map((code) => nameWithCode(serviceNameIn(program, code), code));

  return (
    <Card label={[program.name, detail, standing, ...services]} onPress={onPress}>
      <Text variant="strong">{program.name}</Text>
      <Row between wrap>
        <Text variant="detail">{detail}</Text>
        <SyncBadge record={program} />
      </Row>
      <Row wrap gap="xs">
        {services.map((service) => (
          <Chip key={service} label={service} />
        ))}
      </Row>
    </Card>
  );
}
