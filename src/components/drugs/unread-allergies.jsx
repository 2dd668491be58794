import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseList } from '#domain/typing/typed-lists.js';
import { Notice } from '#src/components/notice.jsx';
import { useDictionary } from '#src/drugs/use-dictionary.js';

/** Names the allergies that no order could be checked against, so that the lack of a warning is not taken for safe. */
export function UnreadAllergies({ allergies, advice = 'compare' }) {
  const { t } = useTranslation();

  return allergies?.length > 0 ? (
    <Notice
      icon="help-circle-outline"
      message={t(`drugs:allergy.unread.${advice}`)}
      title={t('drugs:allergy.unread.title', { allergies: allergies.join('; ') })}
      tone="neutral"
    />
  ) : null;
}

/** UnreadAllergies for the list being typed in the client editor, where a misspelling is easiest to correct. */
export function UnreadTypedAllergies({ control }) {
  const { dictionary } = useDictionary();
  const typed = useWatch({ control, name: 'allergyText' });

  return <UnreadAllergies advice="spelling" allergies={dictionary?.unreadAllergies(parseList(typed))} />;
}
