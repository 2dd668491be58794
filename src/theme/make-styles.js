import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';

/** As the library's own, which builds the sheet again for every instance. This builds it once for a theme. */
export function makeStyles(describe) {
  const sheetFor = weakMapMemoize((theme) => StyleSheet.create(describe(theme)));

  return function useStyles() {
    return sheetFor(useTheme().theme);
  };
}
