/** Whether an order was imported from a prescription that its source no longer lists as active. */
export const isWithdrawnAtSource = ({ source }) => Boolean(source?.status) && source.status !== 'active';
