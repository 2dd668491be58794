/** Adds an order that has been counted since three days ago. */
export async function addCountedOrder(agency, fields, countedIn = 'tablets') {
  const at = agency.time('08:00', -3);
  const order = await agency.add('medOrders', fields, { at });

  return agency.edit('medOrders', order, { countedIn, countedFrom: at }, { at });
}

export function addSupplyEntry(agency, order, fields, author) {
  const { id: orderId, clientId, countedIn: unit, versions } = order;

  return agency.add(
    'supplyEntries',
    { clientId, orderId, drugName: versions[0].drugName, unit, ...fields },
    { author, at: fields.at },
  );
}
