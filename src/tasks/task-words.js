import { i18n } from '#src/i18n/i18n.js';
import { weekdayLabel } from '#src/orders/schedule-words.js';

const ICONS = {
  bathing: 'shower-head',
  grooming: 'toothbrush',
  dressing: 'tshirt-crew-outline',
  toileting: 'toilet',
  transfers: 'wheelchair-accessibility',
  meals: 'silverware-fork-knife',
  exercise: 'walk',
  housekeeping: 'broom',
  laundry: 'washing-machine',
  shopping: 'cart-outline',
};

export const TASKS_ICON = 'format-list-checks';

export const taskIcon = ({ taskType }) => ICONS[taskType] ?? 'clipboard-text-outline';

/** The name of a task or of a result's task. A supervisor's own words are in English unless she also gave them in Spanish. */
export function taskLabel({ taskType, taskName, taskNameEs }, lng = i18n.language) {
  if (taskType !== 'ownWords') return i18n.t(`fields:value.${taskType}`, { lng });

  return (lng === 'es' && taskNameEs) || taskName;
}

/** A result as a sentence of a waiver note. */
export function resultSentence(record, lng) {
  const name = taskLabel(record, lng);

  return record.taskType === 'ownWords'
    ? i18n.t(`tasks:sentence.ownWords.${record.result}`, { lng, name })
    : i18n.t(`tasks:sentence.listed.${record.result}`, {
        lng,
        name: i18n.t(`tasks:sentence.of.${record.taskType}`, { lng }),
      });
}

/** How many of these VisitTasks are left, as "2 of 5 left". */
export function leftLabel(items) {
  const count = items.filter(({ isLeft }) => isLeft).length;

  return count > 0 ? i18n.t('tasks:left', { count, total: items.length }) : i18n.t('tasks:noneLeft');
}

export const daysLabel = (format, weekdays) =>
  weekdays.length === 7 ? i18n.t('tasks:everyDay') : weekdays.map((day) => weekdayLabel(format, day)).join(', ');

export const resultLabel = (result, lng = i18n.language) =>
  i18n.t(result ? `fields:value.${result}` : 'tasks:notRecorded', { lng });
