import { expect, test } from 'vitest';

import { OTHER_NAMES } from './other-names.js';
import { listedDrugs, productsOf } from './products.js';
import { activeIngredients, ingredientsOf } from './read-name.js';

test.each([
  ['Tylenol', 'acetaminophen'],
  ['acetaminophen ER', 'acetaminophen'],
  ['Acetaminophen 500 MG Oral Tablet', 'acetaminophen'],
  ['Acetaminofén', 'acetaminophen'],
  ['NORCO 5-325', 'acetaminophen / hydrocodone'],
  ['HYDROCO/APAP TAB 5-325MG', 'acetaminophen / hydrocodone'],
  ['Tylenol PM', 'acetaminophen / diphenhydramine'],
  ['Tylenol #3', 'acetaminophen / codeine'],
  ['Tylenol 4', 'acetaminophen / codeine'],
  ['Tylenol 2 tablets', 'acetaminophen'],
  ['Tylenol 1 g', 'acetaminophen'],
  ['Hydrocodone-Acet', 'acetaminophen / hydrocodone'],
  ['Trimethoprim/sulf', 'sulfamethoxazole / trimethoprim'],
  ['Atenolol-chlor 50', 'atenolol / chlorthalidone'],
  ['MORPHINE SULF ER', 'morphine'],
  ['Non-aspirin 500 mg', 'acetaminophen'],
  ['Coumadin', 'warfarin'],
  ['hydrOXYzine pamoate', 'hydroxyzine'],
  ['hydrALAZINE HCl', 'hydralazine'],
  ['Losartan potassium-HCTZ', 'hydrochlorothiazide / losartan'],
  ['Dexamethasone sodium phosphate', 'dexamethasone'],
  ['Amoxicillin-pot clavulanate', 'amoxicillin / clavulanate'],
  ['Sertraline (generic for Zoloft)', 'sertraline'],
  ['IPRAT-ALBUT 0.5-3 MG/3 ML', 'albuterol / ipratropium'],
])('%s is %s', (name, ingredients) => {
  expect(ingredientsOf(name)).toEqual(ingredients.split(' / '));
});

test.each([
  ...["Grandma's tonic", '', '500 mg tablet', 'constructor'],
  // There may be an ingredient that the name does not spell out.
  ...['Tylenol Cold & Flu', 'Mucinex D', 'Colace Plus', 'Humalog 75/25', 'Hydrocodone 5-325', 'Vitamin D3 calcium'],
  ...['Hydrocodone acet', 'Aspirin-Dip', 'Ampicillin-sul', 'Acetaminophen #3', 'Tylenol No. 2', 'Tylenol 2', 'APAP 3'],
  // These could be either of two drugs.
  ...['Zantac', 'Vitamin D 2,000 units', 'Prednis', 'Advil or Tylenol', 'Lipitor (simvastatin)'],
])('"%s" is not checked', (name) => {
  expect(ingredientsOf(name)).toBeNull();
});

test('no listed product reads as other ingredients than its own', () => {
  const misread = listedDrugs()
    .flatMap(productsOf)
    .filter(({ name, strength, form, ingredients }) => {
      const read = ingredientsOf(`${name} ${strength} ${form}`);

      return read && read.join() !== activeIngredients(ingredients).join();
    });

  expect(misread).toEqual([]);
});

test('every other name stands for ingredients that are listed', () => {
  const listed = new Set(listedDrugs().flatMap(({ ingredients }) => ingredients));
  const named = Object.keys(OTHER_NAMES).flatMap((recipe) => recipe.split(' / '));

  expect(named.filter((name) => !listed.has(name))).toEqual([]);
});
