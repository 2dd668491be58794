function groupByFields(records) {
  const groups = [];

  for (const record of records) {
    const own = Object.keys(record).filter((field) => record[field] !== undefined);
    const group = groups.find(({ fields }) => fields.length === own.length && fields.every((one, i) => one === own[i]));

    if (group) group.others.push(record);
    else groups.push({ fields: own, first: record, others: [] });
  }

  return groups;
}

/*
 * Records of one entity repeat their field names and many of their values. Those with the same fields are stored as a table:
 * [the first record, the fields that vary, the others' values for these]. That halves what is read and decrypted.
 */
export const toTables = (records) =>
  groupByFields(records).map(({ fields, first, others }) => {
    const varying = fields.filter((field) => others.some((record) => record[field] !== first[field]));
    const values = [];

    for (const record of others) for (const field of varying) values.push(record[field]);

    return [first, varying, values];
  });

export function fromTables(tables) {
  const records = [];

  for (const [first, varying, values] of tables) {
    records.push(first);

    for (let row = 0; row < values.length; row += varying.length) {
      const record = { ...first };

      for (let column = 0; column < varying.length; column += 1) record[varying[column]] = values[row + column];
      records.push(record);
    }
  }

  return records;
}
