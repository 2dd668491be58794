import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { hasEnoughInk, pathOf } from '#domain/signatures/strokes.js';
import { newSignature } from '#domain/signatures/visit-signatures.js';
import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Text } from '#src/components/text.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { i18n } from '#src/i18n/i18n.js';
import { useHandedOver } from '#src/signatures/use-handed-over.js';
import { createRecord } from '#src/store/record-thunks.js';

import { SignaturePad } from './signature-pad.jsx';
import { VisitToSign } from './visit-to-sign.jsx';

// The pad and its buttons never scroll away, so their words grow less and leave room for the visit.
const FOOTER_SCALE = 1.15;

/**
 * All that a client sees while she holds the phone. `answers` say who signs. `onEnd(saved)` must remove this component, which
 * locks the app.
 */
export function Signing({ visit, answers, switchLanguage, onEnd }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [strokes, setStrokes] = useState([]);
  const [saved, setSaved] = useState(false);
  const [problem, setProblem] = useState(null);
  const subtitle = answers.signerName ? t('signatures:for', { ...answers, name: visit.clientName }) : visit.clientName;

  const save = useAction(
    async () => {
      if (!hasEnoughInk(strokes)) return setProblem(t('signatures:signFirst'));
      await dispatch(createRecord('signatures', newSignature(visit, { ...answers, strokes: pathOf(strokes) })));
      setSaved(true);
    },
    { failure: t('common:form.saveFailed'), onFailure: setProblem },
  );

  function draw(change) {
    setProblem(null);
    setStrokes(change);
  }

  function changeLanguage() {
    setProblem(null);
    switchLanguage.onPress();
  }

  useHandedOver(() => onEnd(saved));
  useAnnouncement(saved ? t('signatures:handBack') : problem);

  // The last button is the worker's, so it is in her language.
  if (saved) {
    return (
      <Screen subtitle={subtitle} title={t('fields:entity.signatures')}>
        <EmptyState icon="check-circle-outline" message={t('signatures:handBack')} title={t('signatures:thanks')} />
        <Button
          icon="lock-outline"
          title={i18n.t('signatures:takeBack')}
          variant="outline"
          onPress={() => onEnd(true)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      actions={[{ ...switchLanguage, onPress: changeLanguage }]}
      footer={
        <>
          <Text color={problem ? 'danger' : 'text'} maxFontSizeMultiplier={FOOTER_SCALE} role="alert" variant="label">
            {problem ?? t('signatures:statement')}
          </Text>
          <SignaturePad label={t('signatures:pad')} strokes={strokes} onChange={draw} />
          <Row>
            <Button style={styles.half} title={t('signatures:clear')} variant="outline" onPress={() => draw([])} />
            <Button busy={save.busy} style={styles.half} title={t('common:done')} onPress={save.run} />
          </Row>
        </>
      }
      subtitle={subtitle}
      title={t('signatures:pleaseSign')}
    >
      <VisitToSign visit={visit} />
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
