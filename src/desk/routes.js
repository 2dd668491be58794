/** The routes of the pages that only the desk has. */
export const deskRoutes = { today: 'Today', allAuthorizations: 'AllAuthorizations' };
