import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { addDays, startOfWeek } from '#domain/calendar/days.js';
import { Button } from '#src/components/button.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';

/** Names the week that begins on the day `value`, and steps to another. */
export function WeekBar({ value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const thisWeek = startOfWeek(useToday(), useAccount().agency.weekStart);

  return (
    <Row gap="xs">
      <Text level={2} style={styles.days} variant="heading">
        {`${format.shortDate(value)} – ${format.shortDate(addDays(value, 6))}`}
      </Text>
      {value === thisWeek ? null : (
        <Button compact title={t('common:today')} variant="clear" onPress={() => onChange(thisWeek)} />
      )}
      <IconButton icon="chevron-left" label={t('common:days.earlier')} onPress={() => onChange(addDays(value, -7))} />
      <IconButton icon="chevron-right" label={t('common:days.later')} onPress={() => onChange(addDays(value, 7))} />
    </Row>
  );
}

const useStyles = makeStyles(() => ({ days: { flex: 1 } }));
