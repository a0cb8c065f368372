const page = (status, text) => ({ status, body: new TextEncoder().encode(text) });
const reset = () => Promise.reject(new Error('reset'));

/** What can befall one request. `deliver` takes it to the server. */
const FAULTS = {
  lostRequest: reset,
  lostReply: ({ request, deliver }) => deliver(request).then(reset),
  duplicate: ({ request, deliver }) => deliver(request).then(() => deliver(request)),
  async lateDuplicate({ request, deliver, network }) {
    network.strays.push(request);
    return deliver(request);
  },
  async cutRequest({ request, deliver, dice }) {
    const { url, body } = request;
    if (url.includes('/media/') && body)
      await deliver({ ...request, body: body.subarray(0, dice.between(0, body.length)) });
    return reset();
  },
  garbledUpload({ request, deliver }) {
    const { url, body } = request;
    const garbled = url.includes('/media/') && body?.map((byte, at) => (at === 0 ? ~byte : byte));
    return deliver({ ...request, body: garbled || body });
  },
  async cutReply({ request, deliver, dice }) {
    const { status, body } = await deliver(request);
    return { status, body: body.subarray(0, dice.between(0, body.length)) };
  },
  portal: async ({ dice }) => page(200, `<html>${'Buy a voucher. '.repeat(dice.between(1, 200))}</html>`),
  unavailable: async () => page(503, 'Service Unavailable'),
};

export class Network {
  /** The share of requests that meet a fault. */
  badness = 0;
  carriesAudio = true;
  strays = [];
  /** Called while a request is on its way and while its answer is, for other things to happen meanwhile. */
  meanwhile = async () => {};
  /** What each handset was told, for the checks at the end. */
  pages = [];

  constructor(world) {
    this.world = world;
  }

  async carry(handset, request) {
    const { dice, host, count } = this.world;
    if (!this.carriesAudio && request.url.includes('/media/')) return reset();
    const deliver = (delivered) => host.answer(delivered);
    const fault = dice.chance(this.badness) && dice.pick(Object.keys(FAULTS));
    if (fault) count(fault);
    await this.meanwhile(handset);
    const answer = await (fault ? FAULTS[fault]({ request, deliver, dice, network: this }) : deliver(request));
    if (request.url.includes('/sync/')) this.pages.push({ handset, text: Buffer.from(answer.body).toString() });
    await this.meanwhile(handset);
    return answer;
  }

  async deliverStray() {
    const request = this.strays.shift();
    if (request) await this.world.host.answer(request).catch(() => {});
  }
}
