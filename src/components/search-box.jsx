import { useTranslation } from 'react-i18next';

import { Icon } from './icon.jsx';
import { IconButton } from './icon-button.jsx';
import { Input } from './input.jsx';

/**
 * An Input for searching. The library's SearchBar ignores the theme's Input, and its clear button is 18 px and unnamed.
 *
 * @param {object} props
 * @param {string} [props.label] Also the placeholder.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChange
 */
export function SearchBox({ label, value, onChange, ...rest }) {
  const { t } = useTranslation();
  const name = label ?? t('common:search');

  return (
    <Input
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      label={name}
      left={<Icon name="magnify" size={22} />}
      placeholder={name}
      right={
        value ? (
          <IconButton color="muted" icon="close-circle" label={t('common:clearSearch')} onPress={() => onChange('')} />
        ) : null
      }
      role="searchbox"
      value={value}
      onChangeText={onChange}
      {...rest}
    />
  );
}
