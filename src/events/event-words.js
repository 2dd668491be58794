export const EVENT_ICONS = {
  fall: 'account-arrow-down-outline',
  seizure: 'flash-outline',
  medicationError: 'pill',
  injury: 'bandage',
  missingPerson: 'account-question-outline',
  restraint: 'hand-back-right-outline',
  abuse: 'shield-lock-outline',
  otherEmergency: 'ambulance',
};

export const eventLabel = (t, { eventType }) => t(`fields:value.${eventType}`);

export const partyLabel = (t, party) => t(`fields:value.${party}`);
