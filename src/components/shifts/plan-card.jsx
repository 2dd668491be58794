import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { Text } from '#src/components/text.jsx';
import { usePlanWords } from '#src/shifts/use-plan-words.js';

/** A pattern or a change in a shift's history: what it set, who made it and when. `onUndo` adds the button. */
export function PlanCard({ plan, onUndo }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { title, lines } = usePlanWords()(plan);

  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong">{title}</Text>
        {lines.map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        <Byline record={plan} />
        <RecordStanding setUp record={plan} />
        {plan.voided ? <Chip icon="undo" label={t('shifts:undo.done')} style={styles.fits} /> : null}
        {onUndo ? (
          <Button
            compact
            icon="undo"
            label={`${t('common:undo')}: ${title}`}
            style={styles.undo}
            title={t('common:undo')}
            variant="clear"
            onPress={onUndo}
          />
        ) : null}
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  fits: { alignSelf: 'flex-start' },
  undo: { alignSelf: 'flex-end', marginBottom: -spacing.sm, marginRight: -spacing.sm },
}));
