// Imported names often hold the strength already.
export const drugLabel = ({ drugName, strength }) =>
  strength && !drugName.toLowerCase().includes(strength.toLowerCase()) ? `${drugName} ${strength}` : drugName;
