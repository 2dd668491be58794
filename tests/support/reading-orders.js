// The fields of orders that depend on a reading or ask for a site.

export const METOPROLOL = {
  drugName: 'Metoprolol',
  dose: 25,
  holdIf: [
    { measure: 'systolic', side: 'low', limit: 100 },
    { measure: 'pulse', side: 'low', limit: 60 },
  ],
};

export const LISPRO = {
  drugName: 'Insulin lispro',
  dose: null,
  unit: 'units',
  route: 'subcutaneous',
  siteKind: 'injection',
  slidingScale: [
    { from: 70, to: 150, dose: 0 },
    { from: 151, to: 200, dose: 2 },
    { from: 201, to: 300, dose: 4 },
    { from: 301, to: null, dose: null },
  ],
};

export const NITROGLYCERIN_PATCH = {
  drugName: 'Nitroglycerin',
  dose: 1,
  unit: 'patch',
  route: 'transdermal',
  siteKind: 'patch',
  removeAfterHours: 12,
};
