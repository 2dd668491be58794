/** Sets an agency's pay periods up, as its supervisor. */
export const setUpPayroll = (agency, settings) =>
  agency.callAs(agency.supervisor, 'updateAgency', {
    changes: { payroll: { every: 'twoWeeks', adpCompanyCode: null, adpDoubleCode: null, ...settings } },
    seen: {},
  });

/** Closes the open period, which begins on `from`, and gives its id. */
export async function closeOpenPeriod(agency, from) {
  const { fingerprint } = await agency.callAs(agency.supervisor, 'viewPayPeriod', { from });

  return (await agency.callAs(agency.supervisor, 'closePayPeriod', { from, fingerprint })).lastPayClose.id;
}
