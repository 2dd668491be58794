/** The theme colour of a clock-in's and a clock-out's pin, on the map and on the cards beneath it. */
export const PIN_COLORS = { in: 'success', out: 'danger' };
