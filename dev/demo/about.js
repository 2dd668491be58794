const contact = (role, name, line, note = null) => ({ role, name, phone: `(614) 555-01${line}`, note });

const doctor = contact('doctor', 'Dr. Anita Rao', 61, 'Primary care');
const pharmacy = contact('pharmacy', 'Foundry Row Pharmacy', 77, 'Delivers on Tuesdays');
const groupHomeDoor = 'Ring at the side door. After 9 PM the keypad code is 2580.';

/** Each demo client's About, by her key in dev/seed/roster.js. Every person and number is invented. */
export const demoAbout = {
  eleanor: {
    preferredName: 'Ellie',
    spokenLanguage: 'English',
    communication: 'Hard of hearing on the left. Face her and speak slowly.',
    howToGetIn: 'Lockbox on the porch rail, code 4417. Knock and say your name first. Keep the cat inside.',
    contacts: [
      contact('guardian', 'Ruth Vance', 23, 'Daughter'),
      contact('other', 'Tom Ferris', 35, 'Neighbor with a key'),
      doctor,
      pharmacy,
    ],
    diagnoses: ['Diabetes, type 2', 'High blood pressure', 'Stroke in 2022, with trouble swallowing'],
    diet: 'No added sugar. Sit upright for meals and for 30 minutes after.',
    foodTexture: 'softBiteSized',
    drinkThickness: 'thin',
    mobility: 'Walker indoors. One person helps on stairs and in the shower.',
    risks: ['choking', 'falls'],
    codeStatus: 'dnr',
    codeStatusNote: 'The signed order is on the refrigerator.',
  },
  walter: {
    preferredName: 'Walt',
    spokenLanguage: 'English',
    howToGetIn: 'Buzz apartment 3. He takes a few minutes to reach the door.',
    contacts: [contact('family', 'Karl Brandt', 48, 'Son. Call after 5 PM'), doctor, pharmacy],
    diagnoses: ['COPD', 'Heart failure'],
    diet: 'Low salt.',
    mobility: 'Cane. Rests after one flight of stairs.',
    risks: ['falls'],
    codeStatus: 'fullCode',
  },
  jose: {
    preferredName: 'Pepe',
    spokenLanguage: 'Spanish, and some English',
    communication: 'Short sentences and his picture board. Give him time to answer.',
    howToGetIn: groupHomeDoor,
    contacts: [
      contact('guardian', 'Carmen Núñez', 52, 'Mother. Speaks Spanish'),
      contact('doctor', 'Dr. Paul Osei', 66, 'Neurology'),
      pharmacy,
    ],
    diagnoses: ['Epilepsy', 'Intellectual disability'],
    mobility: 'Walks without help.',
    risks: ['seizures', 'wandering'],
    otherRisks: ['Never alone in the bath'],
    codeStatus: 'fullCode',
  },
  aaliyah: {
    spokenLanguage: 'English',
    communication: 'Types on her tablet. Tell her before you touch her.',
    howToGetIn: groupHomeDoor,
    contacts: [contact('guardian', 'Denise Brooks', 84, 'Aunt'), doctor, pharmacy],
    diagnoses: ['Autism'],
    codeStatus: 'fullCode',
  },
  mei: {
    preferredName: 'Mrs. Chen (陈太太)',
    spokenLanguage: 'Mandarin',
    communication: 'Little English. Her daughter interprets by phone.',
    howToGetIn: 'Garage keypad, 9036. Take your shoes off inside.',
    contacts: [contact('family', 'Lily Chen (陈丽)', 19, 'Daughter'), doctor, pharmacy],
    diagnoses: ['Dementia', 'Osteoporosis'],
    foodTexture: 'mincedMoist',
    drinkThickness: 'mildlyThick',
    mobility: 'Wheelchair. Transfers with a gait belt and one person.',
    risks: ['choking', 'falls', 'skinBreakdown'],
    codeStatus: 'fullCode',
  },
};
