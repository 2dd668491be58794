import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { doseLabel } from '#src/medications/dose-words.js';

/** The drug, the dose and any ending of one section of the month grid. */
export function GridOrder({ section: { version, ending }, dense }) {
  const { t } = useTranslation();
  const format = useFormat();
  const style = [styles.words, dense && styles.dense];

  return (
    <>
      <Text level={2} style={style} variant="strong">
        {drugLabel(version)}
      </Text>
      <Text style={style} variant="detail">
        {doseLabel(format, version)}
      </Text>
      {ending ? (
        <Text color="danger" style={style} variant="label">
          {t(`orders:grid.ending.${ending.kind}`, { when: format.dateTime(ending.at) })}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ words: { maxWidth: '100%' }, dense: { fontSize: 13, lineHeight: 16 } });
