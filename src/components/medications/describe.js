// Imported names often hold the strength already.
export const drugLabel = ({ drugName, strength }) =>
  strength && !drugName.toLowerCase().includes(strength.toLowerCase()) ? `${drugName} ${strength}` : drugName;

export const amountLabel = (format, amount, unit) => [format.number(amount), unit].filter(Boolean).join(' ');

/** What a version orders, or what an entry says was given: "10 mg · oral". */
export const doseLabel = (format, { dose, doseGiven, unit, route }) =>
  [amountLabel(format, dose ?? doseGiven, unit), route].filter(Boolean).join(' · ');
