/** The kinds of time entry: what a worker records for her pay besides her visits. */
export const TIME_TYPES = ['travel', 'clientMiles', 'training', 'meeting', 'sleep'];

/** The kinds of paid time. A minute that lies in two of them is paid as the one that comes first here. */
export const PAID_KINDS = ['visits', 'training', 'meeting', 'travel'];

export const hasMiles = (timeType) => timeType === 'travel' || timeType === 'clientMiles';
