import { isAboutPatch } from '../../../domain/medications/patches.js';
import { doseRules } from './doses.js';
import { omissionRules } from './omissions.js';
import { keepPatchInStep } from './patch-alerts.js';

export const medicationServerRules = {
  medAdmins: doseRules,
  omissions: omissionRules,
  addenda: {
    after: (unit, addendum) =>
      isAboutPatch(addendum) && addendum.medAdminId && keepPatchInStep(unit, addendum.medAdminId),
  },
};
