import { z } from 'zod';

import { id, longText, paragraph, wholeBetween } from '../records/fields.js';

// Each step of a seizure takes one of the 64 notifications that iOS keeps, and doses take up to 50.
export const MOST_STEPS = 12;

// A step is read in an emergency, and all of a client's steps must fit in one edit of her record.
const brief = (text) => text.max(500, 'protocols:form.tooLong');

// `orderId` names an as-needed order that the step offers.
export const stepShape = { text: brief(paragraph), spanish: brief(longText).nullish(), orderId: id.nullish() };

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
