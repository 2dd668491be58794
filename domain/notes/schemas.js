import { careRecord, paragraph, shortText } from '../records/fields.js';

export const noteSchema = careRecord({ text: paragraph, category: shortText.nullish() });
