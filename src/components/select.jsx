import { makeStyles, useTheme } from '@rneui/themed';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasWords } from '#domain/typing/fold-text.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useConcealed } from '#src/hooks/use-concealed.js';
import { useServices } from '#src/hooks/use-services.js';
import { sentence } from '#src/i18n/sentence.js';
import { fieldBox } from '#src/theme/components.js';

import { Icon } from './icon.jsx';
import { IconButton } from './icon-button.jsx';
import { Row } from './layout/row.jsx';
import { SearchBox } from './search-box.jsx';
import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

const SEARCH_FROM = 7;
const MAX_WIDTH = 420;
const MAX_HEIGHT_SHARE = 0.8;

/**
 * A field that opens a list of options. React Native Elements has none, so the library in this file is
 * react-native-element-dropdown.
 *
 * @param {object} props
 * @param {string} props.label The list's title, and the field's name for screen readers.
 * @param {{ value: *, label: string, detail?: string }[]} props.options
 * @param {*} props.value
 * @param {string} [props.placeholder]
 * @param {boolean} [props.searchable] By default, true from seven options.
 * @param {boolean} [props.invalid]
 * @param {boolean} [props.disabled]
 * @param {() => Promise<object[]>} [props.loadOptions] For a list that is slow to read: gives all the options when it opens.
 *   `options` then needs only the chosen one.
 * @param {(value: *) => void} props.onChange
 */
export function Select({
  label,
  options,
  value,
  placeholder,
  searchable: wantsSearch,
  invalid,
  disabled,
  loadOptions,
  onChange,
}) {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const { t } = useTranslation();
  const isDesk = useServices()?.isDesk;
  const [loaded, setLoaded] = useState(null);
  const listed = loaded ?? options;
  const searchable = wantsSearch ?? listed.length >= SEARCH_FROM;
  const place = useListPlace(searchable);
  const confirm = useConfirm();
  const concealed = useConcealed();
  const dropdown = useRef(null);
  const [query, setQuery] = useState('');
  const items = useMemo(() => matching(listed, query), [listed, query]);
  const chosen = [...options, ...(loaded ?? [])].find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common:choose');

  useEffect(() => {
    if (concealed) dropdown.current.close();
  }, [concealed]);

  async function open() {
    Keyboard.dismiss();

    const all = loadOptions ? await loadOptions() : null;

    setLoaded(all);

    // To VoiceOver the library's backdrop is a single element, with no way in to the options.
    if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled())) {
      const choices = matching(all ?? options, '').map((option) => ({ label: option.spoken, value: option }));
      const answer = await confirm({ title: label, choices });

      if (answer) onChange(answer.value);
    } else {
      setQuery('');
      dropdown.current.open();
    }
  }

  const heading = (
    <View style={styles.heading}>
      <Row>
        <Text level={2} style={styles.words} variant="heading">
          {label}
        </Text>
        <IconButton
          color="muted"
          icon="close"
          label={t('common:close')}
          style={styles.close}
          onPress={() => dropdown.current.close()}
        />
      </Row>
      {searchable ? <SearchBox autoFocus={isDesk} value={query} onChange={setQuery} /> : null}
    </View>
  );

  // The library's own trigger has no role and does not speak its value, so it is folded away and ours opens the list.
  return (
    <View>
      <Touchable
        disabled={disabled}
        label={sentence([label, shown])}
        style={[fieldBox({ invalid }), styles.trigger]}
        onPress={open}
      >
        <Text color={chosen ? 'text' : 'muted'} style={styles.words}>
          {shown}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      <View aria-hidden inert style={styles.folded}>
        <Dropdown
          ref={dropdown}
          search
          accessibilityLabel={label}
          activeColor={colors.page}
          autoScroll={false}
          backgroundColor={colors.scrim}
          containerStyle={[styles.list, place]}
          data={items}
          dropdownPosition="bottom"
          flatListProps={{
            role: 'radiogroup',
            ListEmptyComponent: (
              <Text color="muted" style={styles.option}>
                {t('common:noMatches')}
              </Text>
            ),
          }}
          itemAccessibilityLabelField="spoken"
          labelField="label"
          mode="modal"
          renderInputSearch={() => heading}
          renderItem={(item) => <Option chosen={item.value === value} detail={item.detail} label={item.label} />}
          renderRightIcon={() => null}
          valueField="value"
          onChange={(item) => onChange(item.value)}
        />
      </View>
    </View>
  );
}

// The library takes many low-cost phones for tablets, where it would hang the list under the field and off the screen.
function useListPlace(searchable) {
  const { spacing } = useTheme().theme;
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(screen.width - 2 * spacing.lg, MAX_WIDTH);

  return [
    { left: '50%', marginLeft: -width / 2, maxHeight: screen.height * MAX_HEIGHT_SHARE, position: 'absolute', width },
    // A list that is searched starts at the top, clear of the keyboard.
    searchable ? { top: insets.top + spacing.lg } : { top: screen.height / 2, transform: [{ translateY: '-50%' }] },
  ];
}

// The library's wrapper around an option is its Tab stop.
function Option({ label, detail, chosen }) {
  const styles = useStyles();

  return (
    <Row aria-checked={chosen} role="radio" style={[styles.option, chosen && styles.chosen]} tabIndex={-1}>
      <View style={styles.words}>
        <Text variant={chosen ? 'strong' : 'body'}>{label}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {chosen ? <Icon color="primary" name="check" /> : null}
    </Row>
  );
}

// These are copies, because the library writes to its items.
function matching(options, query) {
  return options
    .map((option) => ({ ...option, spoken: sentence([option.label, option.detail]) ?? '' }))
    .filter(({ spoken }) => hasWords(spoken, query));
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  trigger: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  words: { flex: 1 },
  folded: { height: 0, overflow: 'hidden' },
  list: { borderRadius: radius.card, borderWidth: 0, overflow: 'hidden', paddingBottom: spacing.sm },
  heading: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  close: { marginRight: -spacing.sm },
  option: { minHeight: sizes.button, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  chosen: { backgroundColor: colors.primaryTint },
}));
