// Units that are counted, in English and Spanish, as [one, several]. Measures such as mg and mL have no plural.
const COUNTED_UNITS = [
  ...'tablet tab capsule cap caplet softgel pill lozenge puff drop spray unit packet sachet scoop vial dose application teaspoon tablespoon'
    .split(' ')
    .map((unit) => [unit, `${unit}s`]),
  ...'tableta comprimido cápsula pastilla gota sobre parche supositorio cucharada cucharadita'
    .split(' ')
    .map((unit) => [unit, `${unit}s`]),
  ['patch', 'patches'],
  ['suppository', 'suppositories'],
  ['gummy', 'gummies'],
  ['unidad', 'unidades'],
  ['inhalación', 'inhalaciones'],
  ['aplicación', 'aplicaciones'],
];

const FORMS = new Map(COUNTED_UNITS.flatMap((forms) => forms.map((form) => [form, forms])));

/** A typed unit as it reads after an amount: 6 tablets, 1 tablet, 0.5 tablet. Any other unit stays as it was typed. */
export const unitFor = (amount, unit) => FORMS.get(unit?.toLowerCase())?.[amount > 0 && amount <= 1 ? 0 : 1] ?? unit;
