import { MINUTE } from '#domain/calendar/days.js';

// For each client, newest first: days ago, category and text.
const NOTES = {
  eleanor: [
    [0, 'Personal care', 'Showered with the bench and chose the green cardigan. Skin is clear on both heels.'],
    [
      1,
      'Health',
      'Blood pressure was 158/92, the third high reading this week. Told the nurse, who is calling Dr. Rao.',
    ],
    [
      3,
      'Meals',
      'Ate all of her oatmeal and half a banana. Milk and eggs are running low, so I added them to the list.',
    ],
    [
      5,
      'Activity',
      'Short park walk as far as the second bench. She rested once and talked about her years of teaching.',
    ],
    [
      8,
      'Family',
      'Her son Peter fixed the loose rail on the back steps. He will take her to the eye doctor next month.',
    ],
    [12, 'Safety', 'The hall rug had slipped again. She agreed to put it away, and it is now in the closet.'],
    [18, 'Mood', 'Quiet this morning, as it was her late husband’s birthday. Brightened over the photo albums.'],
    [27, 'Health', 'Fasting blood sugar was 118. Checked her feet and found no sores or redness.'],
    [37, 'Activity', 'First try at walking to the mailbox. Got halfway and asked to turn back.'],
  ],
  walter: [
    [1, 'Health', 'Weight is 187 lb, the same as yesterday. Ankles are less swollen.'],
    [2, 'Health', 'Aspirin is on hold until after his biopsy. Took it out of the pill box and told him why.'],
    [6, 'Meals', 'Made low-salt chicken soup. Four portions are in the freezer, with dates.'],
    [12, 'Health', 'No furosemide left. The pharmacy will deliver by six. He is not short of breath.'],
    [20, 'Household', 'Changed the bed, did two loads of laundry and cleared the newspapers from beside the heater.'],
    [31, 'Mood', 'In good spirits. Beat me at cribbage twice.'],
  ],
  mei: [
    [
      1,
      'Health',
      'Would not take her donepezil and rubbed her stomach. Ate a little congee later. Her daughter knows.',
    ],
    [4, 'Mood', 'Asked several times when her mother was coming. Folding towels to her opera records settled her.'],
    [9, 'Safety', 'Found the kettle on with no water in it. Her daughter is buying one that turns itself off.'],
    [16, 'Activity', 'Watered the orchids together. She named each one and who gave it to her.'],
    [24, 'Meals', 'Eats more when I sit and eat with her. Finished her fish and rice.'],
    [33, 'Family', 'Video call with her grandson. She knew him at once and smiled for the rest of the visit.'],
  ],
  jose: [
    [1, 'Health', 'Right eye is less red. He holds still for the drops if you count to three first.'],
    [3, 'Health', 'Right eye was pink and crusted. Dr. Marsh started drops. He has his own towel until it clears.'],
    [6, 'Activity', 'Made a turkey sandwich from the picture recipe with one prompt, then showed everyone.'],
    [11, 'Mood', 'Gave me his break card when the blender started. Five minutes on the porch was enough.'],
    [19, 'Family', 'His sister Lucía brought tamales and stayed for lunch.'],
    [30, 'Activity', 'Bowling with friends from the day center. Wore his headphones and stayed for both games.'],
  ],
  aaliyah: [
    [1, 'Health', 'The red patch on her left forearm is inside the pen line now. No fever.'],
    [3, 'Health', 'The scratch on her forearm was warm and swollen. Dr. Haddad ordered an antibiotic and an ointment.'],
    [7, 'Activity', 'Paid for her own paints at the craft store and checked the change herself.'],
    [13, 'Mood', 'A ten-minute warning before dinner is helping. She put the tablet away without being asked.'],
    [22, 'Family', 'Her mother called at six as planned. Happy afterwards and helped to set the table.'],
    [34, 'Meals', 'Cooked spaghetti for the house. Needed help only with draining the pot.'],
  ],
};

export async function addNotes({ agency, latest }, shifts) {
  for (const { clientId, daysAgo, night, author, outAt } of shifts) {
    const [, category, text] = NOTES[clientId].find(([ago]) => ago === daysAgo) ?? [];
    const at = outAt - 12 * MINUTE;

    if (text && !night && at <= latest) await agency.add('notes', { clientId, category, text }, { author, at });
  }
}
