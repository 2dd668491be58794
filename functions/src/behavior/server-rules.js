const incidentFlags = ({ injury }) => (injury ? ['injury'] : []);

export const behaviorServerRules = {
  incidents: { flags: incidentFlags, flagsWithoutParents: incidentFlags },
};
