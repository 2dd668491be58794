import { expect, test } from 'vitest';

import { matchingAllergies, unknownAllergies, unreadAllergies } from './allergies.js';

test.each([
  ['Amoxicillin', 'Penicillin (rash, hives)'],
  ['Augmentin', 'PCN'],
  ['Penicillin', 'amoxicillin'],
  ['Amoxicillin', 'Penicilina'],
  ['Amoxicillin', 'Amoxacillin'],
  ['Norco', 'Codiene'],
  ['Cipro', 'Levaquin'],
  ['Bactrim', 'Sulfa drugs'],
  ['Silvadene', 'sulpha'],
  ['SMZ/TMP DS', 'Antibiotics (Septra)'],
  ['Advil', 'NSAIDs'],
  ['Naproxen', 'Aspirin'],
  ['Tylenol with Codeine', 'codeine'],
  ['Tylenol 2', 'codeine'],
  ['Acetaminophen #3', 'codeine'],
  ['Lorazepam', 'Ativan'],
  ['Enalapril', 'Lisinopril - cough'],
  ['Tylenol Cold & Flu', 'Acetaminophen'],
  ['Echinacea tea', 'Echinacea (hives)'],
  ['Benadryl', 'Benadryl (agitation)'],
  ['Morphine', 'Tolerates Tylenol but not morphine'],
  ['Amoxicillin', 'Sulfa and penicllin'],
  ['Bactrim', 'PCN/Bactrum'],
  ['Keflex', 'PCN & cephalasporins'],
  ['Keflex', 'PCN - ok with Tylenol / allergic to Keflex'],
  ['Benadryl', 'Peanuts and Benadryl (hives)'],
  ['PENICILLN VK TAB 500MG', 'P.C.N.'],
  ['CIPROFLOXACN TAB', 'Cipro'],
  ['Trimethoprim/sulf', 'Sulfa'],
  ['Valacyclovir', 'Acyclovir'],
  ['Prednisolone', 'Prednisone'],
  ['Sulfasalazine', 'Aspirin'],
])('%s matches an allergy to %s', (drug, allergy) => {
  expect(matchingAllergies(drug, [allergy, 'Latex'])).toEqual([allergy]);
});

test.each([
  ['Ferrous sulfate', 'Sulfa'],
  ['Morphine sulfate', 'Sulfa'],
  ['Bactrim', 'Sulfites'],
  ['Metformin', 'Peanuts'],
  ['Lactase', 'Lactose'],
  ['Nystatin', 'Statins'],
  ['Atorvastatin', 'Nystatin'],
  ['Aripiprazole', 'Omeprazole'],
  ['Prednisone', 'Non-steroidal anti-inflammatories'],
  ['Lisinopril', 'ACE bandage'],
  ['Cephalexin', 'Penicillin (tolerates Keflex)'],
  ['EpiPen', 'Bee stings (carries EpiPen)'],
])('%s does not match an allergy to %s', (drug, allergy) => {
  expect(matchingAllergies(drug, [allergy])).toEqual([]);
});

test('an allergy that names no drug or class is reported, so that a misspelling is not taken for safe', () => {
  expect(unknownAllergies(['Sulfa', 'Cuhdeen', 'Latex', 'Motrin'])).toEqual(['Cuhdeen', 'Latex']);
});

test('a drug that is understood does not hide one beside it that is not', () => {
  const partly = [
    'PCN / Baktrim',
    'Sulfa (rash) and Darvocet',
    'Codeine - nausea / Vioxx - hives',
    'Latex and Darvocet',
  ];
  const wholly = [
    'Sulfa drugs',
    'ACE inhibitors',
    'codeine - nausea',
    'Penicillin (throat closed as a child)',
    "NSAID's",
  ];

  expect(unreadAllergies([...partly, ...wholly, 'Latex', 'Tree pollen (substance)', 'hives'])).toEqual(partly);
});
