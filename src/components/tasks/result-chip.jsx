import { Chip } from '#src/components/chip.jsx';
import { resultLabel } from '#src/tasks/task-words.js';

const LOOKS = { done: { tone: 'success', icon: 'check' }, refused: { tone: 'warning', icon: 'close' } };

export function ResultChip({ result }) {
  return <Chip {...LOOKS[result]} label={resultLabel(result)} />;
}
