import { z } from 'zod';

import { id, name, phoneNumber } from '../records/fields.js';

export const ROLES = ['caregiver', 'supervisor'];

export const memberSettingsSchema = z.strictObject({
  displayName: name,
  role: z.enum(ROLES),
  programIds: z.array(id).max(500),
  noGpsAllowed: z.boolean(),
  phone: phoneNumber.nullable(),
  employeeNo: name.nullable(),
});

// What a supervisor can do to a member. `from` is the membership that the member must have, and `sets` the fields to
// write.
export const MEMBER_ACTIONS = {
  approve: { from: 'waiting', sets: { approved: true, active: true } },
  decline: { from: 'waiting', sets: { deleted: true } },
  edit: { from: 'active', sets: {} },
  deactivate: { from: 'active', sets: { active: false } },
  reactivate: { from: 'deactivated', sets: { active: true } },
};

export function membershipOf({ active, approved, deleted }) {
  if (deleted) return 'declined';
  if (!approved) return 'waiting';

  return active ? 'active' : 'deactivated';
}
