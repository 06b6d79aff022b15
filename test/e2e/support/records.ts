/** The account's records of one entity, as the server has them. */
export async function pullPayloads({ api }, entity) {
  const { changes } = await api.get('/sync/pull');
  return changes
    .filter(change => change.entity === entity && change.op === 'upsert')
    .map(change => change.payload);
}
