import { Button } from '#src/components/button.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { LANGUAGES } from '#src/i18n/i18n.js';
import { useLanguage } from '#src/i18n/use-language.js';

/** Offers each other language by its own name, for someone who cannot read enough to reach Settings. */
export function LanguageSwitch() {
  const { language, choose } = useLanguage();
  // No toast can show before sign-in. The failure is reported, and the unchanged screen shows that it did not work.
  const change = useAction(choose, { onFailure() {} });

  return LANGUAGES.filter(({ value }) => value !== language).map(({ value, label }) => (
    <Button key={value} compact icon="translate" title={label} variant="clearLight" onPress={() => change.run(value)} />
  ));
}
