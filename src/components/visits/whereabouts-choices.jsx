import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { WHEREABOUTS, whereaboutsField } from '#domain/visits/whereabouts.js';
import { ChoiceChip } from '#src/components/choice-chip.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { editRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

/** The answers to where the worker was at one `side` of her visit. A tap saves one, and shows the toast `savedKey`. */
export function WhereaboutsChoices({ visit, side, label, savedKey }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const field = whereaboutsField(side);
  const { run } = useAction(async (answer) => {
    await dispatch(editRecord('visits', visit, { [field]: answer }));
    toast(t(savedKey, { answer: t(`fields:value.${answer}`) }));
  });

  return (
    <Row wrap aria-label={label} role="radiogroup">
      {WHEREABOUTS.map((answer) => (
        <ChoiceChip
          key={answer}
          chosen={visit[field] === answer}
          label={t(`fields:value.${answer}`)}
          style={styles.chip}
          onPress={() => run(answer)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '100%' } });
