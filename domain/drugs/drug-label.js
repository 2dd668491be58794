/**
 * A drug's name with its strength. The strength is not repeated if the name has it already, as imported names often do.
 */
export const drugLabel = ({ drugName, strength }) =>
  strength && !drugName.toLowerCase().includes(strength.toLowerCase()) ? `${drugName} ${strength}` : drugName;
