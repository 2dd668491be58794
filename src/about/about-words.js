import { joinWithDots } from '#src/i18n/join-with-dots.js';

export const choiceLabel = (t, value) => value && t(`fields:value.${value}`);

export const codeStatusLines = (t, { codeStatus, codeStatusNote }) =>
  [choiceLabel(t, codeStatus) ?? t('about:notRecorded'), codeStatusNote].filter(Boolean);

export const riskLabels = (t, { risks, otherRisks }) => [
  ...(risks ?? []).map((risk) => choiceLabel(t, risk)),
  ...(otherRisks ?? []),
];

export const dietLines = (t, { foodTexture, drinkThickness, diet }) =>
  [joinWithDots([choiceLabel(t, foodTexture), choiceLabel(t, drinkThickness)]), diet].filter(Boolean);

/** Who a contact is to the client, as in "Guardian · Daughter". A note takes the place of the role "Other". */
export const contactRoleLabel = (t, { role, note }) =>
  role === 'other' && note ? note : joinWithDots([choiceLabel(t, role), note]);

export const contactLine = (t, contact) => joinWithDots([contact.name, contactRoleLabel(t, contact), contact.phone]);
