import { useNavigation } from '@react-navigation/native';
import min from 'lodash/min.js';
import { useTranslation } from 'react-i18next';

import { codeWithModifiers, coversDay } from '#domain/authorizations/authorizations.js';
import { nameWithCode } from '#domain/clients/service-names.js';
import { balanceLines, outlookStatus } from '#src/authorizations/authorization-words.js';
import { useClientServices } from '#src/authorizations/use-client-services.js';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { SyncBadge } from '#src/components/sync-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { useStanding } from '#src/standing/use-standing.js';

import { UnitBalance } from './unit-balance.jsx';

/** @param {{ outlook: import('#domain/authorizations/outlook.js').Outlook }} props */
export function AuthorizationCard({ outlook }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { isSupervisor } = useAccount();
  const { authorization, total, week, takeOver } = outlook;
  const { id, clientId, payer, authorizationNo, firstDay, lastDay, receivedAt } = authorization;
  const { name, unitLength, isOffered } = useClientServices(clientId).serviceOf(authorization);
  const title = nameWithCode(name, codeWithModifiers(authorization));
  const details = [
    joinWithDots([payer, authorizationNo, t(`authorizations:unitIs.${unitLength}`)]),
    joinWithDots([
      `${format.date(firstDay)} – ${format.date(lastDay)}`,
      week && !coversDay(authorization, today) && t('authorizations:aWeek', { count: week.limit }),
    ]),
  ];
  const standing = useStanding(authorization);
  // Only the server knows all the visits that a new authorization covers.
  const isCounted = receivedAt != null;
  const status = isCounted ? outlookStatus(t, format, outlook, today) : null;
  const balances = Object.entries({ total, week: coversDay(authorization, today) && week }).filter(
    ([, balance]) => balance && isCounted,
  );
  const remark =
    (!isCounted && t('authorizations:notCounted')) ||
    (isSupervisor && !isOffered && lastDay >= today && t('authorizations:notOffered')) ||
    (takeOver &&
      t('authorizations:takenOver', {
        from: format.date(takeOver.day),
        to: format.date(min([lastDay, takeOver.by.lastDay])),
        number: takeOver.by.authorizationNo,
      }));

  return (
    <Card
      label={[
        title,
        ...details,
        ...balances.flatMap(([period, balance]) => balanceLines(t, balance, period)),
        remark,
        status?.label,
        standing?.label,
      ]}
      onPress={isSupervisor ? () => navigation.navigate(routes.authorizationEditor, { clientId, id }) : undefined}
    >
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        {details.map((line) => (
          <Text key={line} variant="detail">
            {line}
          </Text>
        ))}
      </Column>
      {balances.map(([period, balance]) => (
        <UnitBalance key={period} balance={balance} period={period} />
      ))}
      {remark ? <Text color="warning">{remark}</Text> : null}
      {status || standing ? (
        <Row wrap>
          {status ? <Chip {...status} /> : null}
          <SyncBadge record={authorization} />
        </Row>
      ) : null}
    </Card>
  );
}
