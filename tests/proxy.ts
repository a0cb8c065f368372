import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const PACKET_BYTES = 1_400;

/**
 * A TCP proxy to a port on loopback that counts bytes both ways. With `link` it is also slow, shared by all its
 * connections, and resets them all each time that `link.nextResetBytes()` more bytes have crossed.
 */
export async function startProxy(port, link = undefined) {
  const proxy = { bytes: 0, resets: 0 };
  const sockets = new Set();
  const busyUntil = { up: 0, down: 0 };
  let resetAt;
  const countToReset = () => (resetAt = proxy.bytes + (link?.nextResetBytes() ?? Infinity));
  countToReset();

  function resetAll() {
    for (const socket of sockets) socket.resetAndDestroy();
    sockets.clear();
    busyUntil.up = busyUntil.down = 0;
  }

  function carry(from, to, way, notBefore) {
    const queue = [];
    let timer;
    function pump() {
      timer = undefined;
      while (queue[0]?.at <= performance.now() && sockets.has(to)) {
        const { packet } = queue.shift();
        if (!packet) return void to.end();
        to.write(packet);
        if ((proxy.bytes += packet.length) < resetAt) continue;
        countToReset();
        proxy.resets += 1;
        // A moment later, so that what has crossed is read before the reset.
        queue.length = 0;
        setTimeout(resetAll, 2);
      }
      if (queue[0] && sockets.has(to)) timer = setTimeout(pump, queue[0].at - performance.now());
    }
    function enqueue(packet) {
      if (link)
        busyUntil[way] =
          Math.max(busyUntil[way], performance.now(), notBefore) + (packet?.length ?? 0) / link.bytesPerMs;
      queue.push({ packet, at: link ? busyUntil[way] + link.roundTripMs / 2 : 0 });
      if (!timer) pump();
    }
    from.on('data', (data) => {
      const size = link ? PACKET_BYTES : data.length;
      for (let at = 0; at < data.length; at += size) enqueue(data.subarray(at, at + size));
    });
    from.on('end', () => enqueue(undefined));
    from.on('error', () => to.destroy());
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (client) => {
    const upstream = connect({ port, host: '127.0.0.1', allowHalfOpen: true, noDelay: true });
    for (const socket of [client, upstream]) sockets.add(socket.on('close', () => sockets.delete(socket)));
    // Opening a connection costs a round trip.
    carry(client, upstream, 'up', performance.now() + (link?.roundTripMs ?? 0));
    carry(upstream, client, 'down', 0);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    countToReset,
    close() {
      for (const socket of sockets) socket.destroy();
      server.close();
    },
    /** The time that the work takes and the bytes that it moves. */
    async measure(work) {
      const [bytes, startedAt] = [proxy.bytes, performance.now()];
      await work();
      return { ms: performance.now() - startedAt, bytes: proxy.bytes - bytes };
    },
  });
}
