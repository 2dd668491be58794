import { useMemo, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { firstLanguageOf } from '#domain/about/spoken-language.js';
import { useRecord } from '#src/hooks/use-record.js';
import { LANGUAGES } from '#src/i18n/i18n.js';

/**
 * Draws `children(switchLanguage)` in the language of the client `clientId`, or else in the worker's. The rest of the app keeps
 * the worker's. `switchLanguage` is a header action for the other language.
 */
export function SignerLanguage({ clientId, children }) {
  const { i18n } = useTranslation();
  const { record: client } = useRecord('clients', { id: clientId });
  const [chosen, choose] = useState();
  const lng = chosen ?? firstLanguageOf(client?.spokenLanguage) ?? i18n.language;
  const hers = useMemo(() => i18n.cloneInstance({ lng }), [i18n, lng]);
  const other = LANGUAGES.find(({ value }) => value !== lng);

  return (
    <I18nextProvider i18n={hers}>
      {children({ label: other.label, onPress: () => choose(other.value) })}
    </I18nextProvider>
  );
}
