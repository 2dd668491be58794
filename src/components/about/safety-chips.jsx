import { useTranslation } from 'react-i18next';

import { hasChokingRisk, limitsTreatment, modifiedTextures } from '#domain/about/about.js';
import { choiceLabel } from '#src/about/about-words.js';
import { Chip } from '#src/components/chip.jsx';

/**
 * The chips that go beside a client's allergies: her choking risk and her code status, where they are recorded.
 * `withTextures` adds her modified food and drinks, for whoever is about to give her something to swallow.
 */
export function SafetyChips({ client, withTextures }) {
  const { t } = useTranslation();

  return (
    <>
      {hasChokingRisk(client) ? <Chip icon="alert" label={t('about:chokingRisk')} tone="danger" /> : null}
      {client.codeStatus ? (
        <Chip
          icon="heart-pulse"
          label={t(`about:codeStatusChip.${client.codeStatus}`)}
          tone={limitsTreatment(client) ? 'danger' : 'neutral'}
        />
      ) : null}
      {(withTextures ? modifiedTextures(client) : []).map((texture) => (
        <Chip key={texture} label={choiceLabel(t, texture)} tone="warning" />
      ))}
    </>
  );
}
