import { useNavigation } from '@react-navigation/native';
import { Divider } from '@rneui/themed';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { linesOf } from '#domain/payroll/statements.js';
import { ListRow } from '#src/components/list-row.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { routes } from '#src/navigation/routes.js';
import { figuresLine, periodDates } from '#src/payroll/payroll-words.js';

/** A Statement's work weeks and then its adjustments. Each opens those days in the worker's Time history. */
export function StatementLines({ statement, userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();

  return linesOf(statement).map((line) => {
    const { from, to } = line;
    const signed = statement.adjustments.includes(line);
    const dates = periodDates(format, line);

    return (
      <Fragment key={from}>
        <Divider />
        <ListRow
          detail={figuresLine(t, format, line, { signed })}
          title={signed ? t('payroll:adjustmentFor', { dates }) : dates}
          onPress={() => navigation.navigate(routes.timeHistory, { userId, from, to })}
        />
      </Fragment>
    );
  });
}
