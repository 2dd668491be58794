import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeskPage } from '#src/components/desk/desk-page.jsx';
import { NeedsYou } from '#src/components/desk/needs-you.jsx';
import { ShiftBoard } from '#src/components/desk/shift-board.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';

export function TodayScreen() {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Screen fullWidth scroll={false} subtitle={format.longDay(useToday())} title={t('common:today')}>
      <View style={styles.sides}>
        <DeskPage>
          <ShiftBoard />
        </DeskPage>
        <NeedsYou />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ sides: { flex: 1, flexDirection: 'row' } });
