import { useTranslation } from 'react-i18next';

import { balanceLines } from '#src/authorizations/authorization-words.js';
import { Column } from '#src/components/layout/column.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { Text } from '#src/components/text.jsx';

/** One limit of an authorization: what is used, scheduled and left. */
export function UnitBalance({ balance, period }) {
  const { t } = useTranslation();
  const [usedLine, restLine] = balanceLines(t, balance, period);
  const { limit, used, left } = balance;

  return (
    <Column gap="xs">
      <Text tabular variant="strong">
        {usedLine}
      </Text>
      <ProgressBar color={used > limit ? 'danger' : 'primary'} total={limit} value={used} />
      <Text tabular color={left < 0 ? 'danger' : 'muted'}>
        {restLine}
      </Text>
    </Column>
  );
}
