import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { withScaleAmount } from '#domain/medications/dose-readings.js';
import { versionRecorded, versionToGive } from '#domain/medications/dose-record.js';
import { asStated } from '#domain/orders/order-versions.js';
import { Notice } from '#src/components/notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { doseLabel } from '#src/medications/dose-words.js';

/** For a dose that differs from its order: what was ordered, and what the worker's phone showed if it had missed a change. */
export function WhatWasOrdered({ entry, order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [ordered, shown] = [versionToGive(asStated(order), entry), versionRecorded(entry, order)].map(
    (version) =>
      version && `${drugLabel(version)}, ${doseLabel(format, withScaleAmount(version, entry.readingsTaken))}`,
  );

  return ordered ? (
    <Notice
      message={shown && shown !== ordered ? t('medications:dose.phoneShowed', { dose: shown }) : null}
      title={t('medications:dose.wasOrdered', { dose: ordered })}
      tone="neutral"
    />
  ) : null;
}
