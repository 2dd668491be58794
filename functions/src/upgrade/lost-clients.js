// Format 1 kept no time for the loss of a client or for a demotion. Neither was later than the user's last change.
export const lostClientsStep = {
  title: 'Date the clients that workers have lost',
  collection: 'users',

  upgrade(unit, user) {
    const { formerClientIds = [], formerSupervisor, clientLostAt, demotedAt, updatedAt } = user;
    const missing = {};

    if (formerClientIds.length > 0 && !clientLostAt)
      missing.clientLostAt = Object.fromEntries(formerClientIds.map((id) => [id, updatedAt]));
    if (formerSupervisor && !demotedAt) missing.demotedAt = updatedAt;
    if (Object.keys(missing).length > 0) unit.put('users', { ...user, ...missing });
  },
};
