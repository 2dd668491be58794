import { useTranslation } from 'react-i18next';

import { Chip } from '#src/components/chip.jsx';
import { resultLabel } from '#src/tasks/task-words.js';

const LOOKS = { done: { tone: 'success', icon: 'check' }, refused: { tone: 'warning', icon: 'close' } };

export function ResultChip({ result }) {
  const { i18n } = useTranslation();

  return <Chip {...LOOKS[result]} label={resultLabel(result, i18n.language)} />;
}
