import isEmpty from 'lodash/isEmpty.js';
import sortBy from 'lodash/sortBy.js';

import { aboutFields, CONTACT_ROLES } from './schemas.js';

export const hasAbout = (client) => Object.keys(aboutFields).some((field) => !isEmpty(client[field]));

export const hasChokingRisk = ({ risks }) => Boolean(risks?.includes('choking'));

/** Whether a client's code status rules out some treatment. */
export const limitsTreatment = ({ codeStatus }) => Boolean(codeStatus) && codeStatus !== 'fullCode';

/** A client's food texture and drink thickness, where these are not the ordinary ones. */
export const modifiedTextures = ({ foodTexture, drinkThickness }) =>
  [foodTexture, drinkThickness].filter((texture) => texture && !['regularFood', 'thin'].includes(texture));

export const contactsInOrder = ({ contacts }) => sortBy(contacts, ({ role }) => CONTACT_ROLES.indexOf(role));
