/** Sets an agency's billing up, as its supervisor. */
export const setUpBilling = (agency, settings) =>
  agency.callAs(agency.supervisor, 'updateAgency', {
    changes: { billing: { needsNotes: true, ...settings } },
    seen: {},
  });
