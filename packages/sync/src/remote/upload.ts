import { uploadReply } from '@obt/rules';
import { audioFileId, isAudio } from '../local/audio';
import { addWitness } from '../local/restore';
import type { Parts } from '../parts';
import type { Transfer } from '../views/transfers';
import { failedWith, ServerError } from './api';

export const mediaPath = ({ seat, takeId }: Pick<Transfer, 'seat' | 'takeId'>) => `/media/${takeId}?org=${seat.orgId}`;

/** Below this, sending a take again costs less than asking how much of it the server has. */
const WORTH_ASKING_BYTES = 16_000;

/** One take on its way up. Only the server knows how far it has got, so nothing about that is stored here. */
export class Upload {
  private audio: Uint8Array | undefined;
  /** Undefined when the server must be asked. */
  private offset: number | undefined;

  constructor(
    private readonly parts: Parts,
    readonly transfer: Transfer,
  ) {
    if (transfer.size < Math.max(WORTH_ASKING_BYTES, parts.link.chunks.size / 20)) this.offset = 0;
  }

  /** Makes one request, and gives the number of bytes that the server has. Throws `audioDamaged` if the file here is. */
  async step(): Promise<number> {
    const { api, device, link } = this.parts;
    const { seat, takeId, size, sha256 } = this.transfer;
    const audio = (this.audio ??= await device.files.read(audioFileId(seat.orgId, takeId)));
    const post = (offset: number, bytes: Uint8Array) =>
      api.as(seat.userId, { method: 'POST', path: `${mediaPath(this.transfer)}&offset=${offset}`, bytes }, uploadReply);

    const { offset } = this;
    this.offset = undefined;
    if (offset !== undefined && audio?.length !== size) throw new ServerError('audioDamaged');
    const state = await (
      offset === undefined || !audio
        ? post(0, new Uint8Array())
        : link.chunks.time(
            (length) => post(offset, audio.subarray(offset, offset + length)),
            (_, length) => offset + length <= size,
          )
    ).catch(async (error: unknown) => {
      // If the file here is sound, it was the server's part of it that was spoilt, and the server has let that go.
      const isSound = failedWith(error, 'audioDamaged') && audio && (await device.sha256(audio)) === sha256;
      throw isSound ? new ServerError('busy') : error;
    });

    if (state.stored) await this.confirm(state.witness);
    else if (state.offset === offset) throw new ServerError('serverError');
    return (this.offset = state.offset);
  }

  private confirm(witness = ''): Promise<void> {
    const { seat, takeId } = this.transfer;
    return this.parts.device.db.transaction().execute(async (trx) => {
      await trx
        .updateTable('audio')
        .set({ on_server: 1 })
        .where(isAudio({ org_id: seat.orgId, take_id: takeId }))
        .execute();
      const person = await trx
        .selectFrom('people')
        .select('server_key')
        .where('user_id', '=', seat.userId)
        .executeTakeFirst();
      if (person) await addWitness(trx, person.server_key, witness);
    });
  }
}
