/** The demo agency's settings for reason codes. They are invented, and are no payer's. */
export const demoReasonCodes = {
  correctionCodes: [
    { code: '100', name: 'Forgot to clock in or out' },
    { code: '110', name: 'Phone lost, broken or flat' },
    { code: '120', name: 'Emergency during the visit' },
    { code: '190', name: 'Other' },
  ],
  missedVisitCodes: [
    { code: '500', name: 'Client refused the visit' },
    { code: '510', name: 'Client in hospital or away' },
    { code: '520', name: 'Worker did not come' },
    { code: '530', name: 'No worker was free' },
  ],
};
