/** Joins the parts of a card or row into the one label that a screen reader speaks. */
export const sentence = (parts) =>
  [parts]
    .flat()
    .filter((part) => part || part === 0)
    .join(', ') || undefined;
