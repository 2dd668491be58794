export const fullName = (client) => `${client.firstName} ${client.lastName}`;
