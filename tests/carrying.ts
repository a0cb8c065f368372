/** A carry file in memory. */
export async function fileFrom({ phone, seat }, choice = 'all') {
  const pieces = [];
  await phone.carrier.write(seat, choice, (bytes) => pieces.push(Buffer.from(bytes)));
  return Buffer.concat(pieces);
}

export const openOn = ({ phone }, file) =>
  phone.carrier.open({
    size: file.length,
    read: async (start, length) => new Uint8Array(file.subarray(start, start + length)),
  });

/** A file in which a dishonest carrier has changed a teammate's op, and which is otherwise sound. */
export async function forgedFileFrom(carrier, change) {
  const { db } = carrier.phone;
  const carried = db.selectFrom('ops').selectAll().where('org_id', '=', carrier.seat.orgId).where('is_carried', '=', 1);
  const real = await carried
    .where('confirmed', '=', 0)
    .where('delivered', '=', 0)
    .orderBy('seq', 'desc')
    .executeTakeFirst();
  if (!real) return undefined;
  const store = ({ id, op }) => db.updateTable('ops').set({ id, op }).where('seq', '=', real.seq).execute();
  const forged = change(JSON.parse(real.op));
  await store({ id: forged.id, op: JSON.stringify(forged) });
  return fileFrom(carrier).finally(() => store(real));
}
