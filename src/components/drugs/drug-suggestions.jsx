import { makeStyles } from '@rneui/themed';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { Button } from '#src/components/button.jsx';
import { ChoiceChip } from '#src/components/choice-chip.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';

// As many products as fit above an open keyboard.
const SHOWN_AT_FIRST = 4;

/** The dictionary's products and other names for what has been `typed`. */
export function DrugSuggestions({ dictionary, typed, onName, onProduct }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [expandedFor, setExpandedFor] = useState(null);
  const { products, names } = useMemo(() => dictionary.suggestDrugs(typed), [dictionary, typed]);
  const shown = expandedFor === typed ? products : products.slice(0, SHOWN_AT_FIRST);

  function detailOf({ drugName, ingredients, rxcui }) {
    const generic = ingredients.join(' / ');

    return [generic !== drugName.toLowerCase() && generic, rxcui && t('drugs:suggestions.code', { rxcui })]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <>
      {products.length > 0 ? (
        <RowGroup>
          {shown.map((product) => (
            <ListRow
              key={product.strength}
              detail={detailOf(product)}
              title={drugLabel(product)}
              onPress={() => onProduct(product)}
            />
          ))}
          {shown.length < products.length ? (
            <Button
              compact
              title={t('drugs:suggestions.more', { number: products.length - shown.length })}
              variant="clear"
              onPress={() => setExpandedFor(typed)}
            />
          ) : null}
        </RowGroup>
      ) : null}
      {names.length > 0 ? (
        <Row wrap>
          {names.map((name) => (
            <ChoiceChip key={name} label={name} role="button" style={styles.name} onPress={() => onName(name)} />
          ))}
        </Row>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(() => ({ name: { maxWidth: '100%' } }));
