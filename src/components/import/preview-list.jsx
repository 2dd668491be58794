import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { foldName } from '#domain/typing/fold-text.js';
import { Button } from '#src/components/button.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { SearchBox } from '#src/components/search-box.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';

const AT_FIRST = 5;
const STEP = 50;
const SEARCH_FROM = 20;

/**
 * One list of an import's preview, shown a few items at a time. `total` may exceed the `items` that the server sent.
 * Each `Item` gets its `item` and any other props. A long `searchable` list is searched by its items' name and detail.
 */
export function PreviewList({ name, list: { items: all, total }, count = total, searchable, Item, ...itemProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(AT_FIRST);
  const [query, setQuery] = useState('');
  const title = t(`import:list.${name}`);
  const items = query
    ? all.filter((item) => foldName(`${item.name} ${item.detail ?? ''}`).includes(foldName(query)))
    : all;

  if (total === 0) return null;

  return (
    <Section detail={format.number(count)} gap="sm" title={title}>
      {searchable && all.length >= SEARCH_FROM ? (
        <SearchBox label={t('import:search')} value={query} onChange={setQuery} />
      ) : null}
      {items.length === 0 ? <Text color="muted">{t('common:noMatches')}</Text> : null}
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
      {shown >= items.length && total > all.length ? (
        <Text variant="detail">{t('import:unlisted', { more: total - all.length })}</Text>
      ) : null}
    </Section>
  );
}
