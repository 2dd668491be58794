/** react-native-localize. */
export function localize() {
  let languageTag = 'en-US';

  return {
    controls: { setLanguage: (tag) => void (languageTag = tag) },
    modules: () => ({ RNLocalize: { getLocales: () => [{ languageTag }] } }),
  };
}
