/** Joins the parts that are not blank into one line of details, as in "10 mg · oral". */
export const joinWithDots = (parts) => parts.filter(Boolean).join(' · ');
