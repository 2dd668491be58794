import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { segmentsLength, segmentsOf } from '#domain/groups/care.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { GROUP_ICON, presenceLabel } from '#src/groups/group-words.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { routes } from '#src/navigation/routes.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/** A group visit in one resident's list, with her own times. Only its worker and supervisors can open it. */
export function GroupVisitCard({ visit, day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useVisitWords();
  const { user, isSupervisor } = useAccount();
  const ms = segmentsLength(segmentsOf(visit));
  const length = ms > 0 ? format.duration(ms) : null;
  const times = presenceLabel(t, words, visit, day);
  const open = () => navigation.navigate(routes.visit, { id: visit.id, day: visit.day });

  return (
    <Card
      label={[visit.authorName, length, times, t('groups:groupVisit')]}
      onPress={isSupervisor || visit.userId === user.id ? open : undefined}
    >
      <Column gap="xs">
        <Row align="flex-start">
          <Column grow>
            <Text variant="strong">{visit.authorName}</Text>
          </Column>
          <Text tabular variant="strong">
            {length}
          </Text>
        </Row>
        <Text tabular variant="detail">
          {times}
        </Text>
      </Column>
      <Row>
        <Chip icon={GROUP_ICON} label={t('groups:groupVisit')} />
      </Row>
    </Card>
  );
}
