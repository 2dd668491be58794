import { z } from 'zod';

import { id, longText, paragraph, wholeBetween } from '../records/fields.js';

// Each step of a seizure takes one of the 64 notifications that iOS keeps, and doses take up to 50.
export const MOST_STEPS = 12;

// `orderId` names an as-needed order that the step offers.
export const stepShape = { text: paragraph, spanish: longText.nullish(), orderId: id.nullish() };

/** The minutes from the start of a seizure at which a step is due. */
export const stepMinute = wholeBetween(0, 120);

const steps = (shape) => z.array(z.object(shape)).max(MOST_STEPS).nullish();

/**
 * A client's protocols. When two supervisors' edits of one protocol cross, the later one wins whole, because merged steps
 * could make a plan that nobody wrote.
 */
export const protocolFields = {
  seizureSteps: steps({ minute: stepMinute, ...stepShape }),
  lowSugarSteps: steps(stepShape),
  bowelSteps: steps(stepShape),
};
