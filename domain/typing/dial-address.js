/** The `tel:` address of a phone number as someone typed it. A comma makes the dialler pause before an extension. */
export const dialAddress = (number) => `tel:${number.replace(/ext\w*|x|#/i, ',').replace(/[^\d+,]/g, '')}`;
