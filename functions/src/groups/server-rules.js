import { isSupervisor } from '../../../domain/records/access.js';

export const groupServerRules = {
  attendances: {
    // Only the visit's worker and supervisors say who was there.
    async refusal(unit, { after, user }) {
      const visit = await unit.get('visits', after.visitId);

      return visit.userId === user.id || isSupervisor(user) ? null : 'notAllowed';
    },

    gatherOnArrival: async (unit, { programId }) => ({ program: await unit.get('programs', programId) }),
  },
};
