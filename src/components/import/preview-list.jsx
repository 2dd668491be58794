import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';

const AT_FIRST = 5;
const STEP = 50;

/**
 * One list of an import's preview, shown a few items at a time. `total` may exceed the `items` that the server sent.
 * Each `Item` gets its `item` and any other props.
 */
export function PreviewList({ name, list: { items, total }, count = total, Item, ...itemProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(AT_FIRST);
  const title = t(`import:list.${name}`);

  if (total === 0) return null;

  return (
    <Section detail={format.number(count)} gap="sm" title={title}>
      {items.slice(0, shown).map((item, index) => (
        <Item key={index} item={item} {...itemProps} />
      ))}
      {shown < items.length ? (
        <Button
          compact
          label={t('import:showMoreOf', { title })}
          title={t('import:showMore')}
          variant="clear"
          onPress={() => setShown(shown + STEP)}
        />
      ) : null}
      {shown >= items.length && total > items.length ? (
        <Text variant="detail">{t('import:unlisted', { more: total - items.length })}</Text>
      ) : null}
    </Section>
  );
}
