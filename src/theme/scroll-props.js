import { Platform } from 'react-native';

// One tap reaches a button while the keyboard is open. iOS number pads have no key that closes them, so a drag does.
export const scrollProps = {
  keyboardShouldPersistTaps: 'handled',
  ...Platform.select({ ios: { keyboardDismissMode: 'on-drag' }, web: { tabIndex: 0 } }),
};
