import { cut, join, readM4a, silence, writeM4a, type Sound } from '@obt/audio';
import type { Missing } from '@obt/rules';
import { PAUSE_BETWEEN_PASSAGES_MS, piecesOf, type Piece } from '@obt/scripture';
import { loadScopes } from '@obt/store';
import type { Seat } from '../device';
import type { PhoneDb } from '../local/tables';
import type { Phone } from '../phone';
import { ServerError } from '../remote/api';
import { listPassageIds, type PassageFilter } from '../views/passages';
import { audiencesAt } from '../views/scopes';

export type Shared = { passageId: string } | PassageFilter;

/** What a member could share of a passage or a chapter, and what would be missing. */
export async function listShareable(db: PhoneDb, seat: Seat, what: Shared, drafts: boolean) {
  const ids = 'passageId' in what ? [what.passageId] : await listPassageIds(db, seat, what);
  const chapter = 'passageId' in what ? undefined : what.chapter;
  const scopeNamed = await loadScopes(db, seat.orgId, ids, await audiencesAt(db, seat));
  const pieces: Piece[] = [];
  const missing: Missing[] = [];
  for (const passage of ids.flatMap((id) => scopeNamed(id).all('passage'))) {
    const found = piecesOf(passage, scopeNamed(passage.id), { drafts, byChapter: !!chapter });
    const wanted = Array.isArray(found) ? found.filter((piece) => !chapter || piece.chapter === chapter) : [];
    if (wanted.length === 0)
      missing.push({ reference: passage.reference, why: Array.isArray(found) ? 'inOtherChapter' : found });
    pieces.push(...wanted);
  }
  return { pieces, missing };
}

/** One .m4a of the pieces that are on this phone or can be fetched, without encoding them again. Throws `FormatsDiffer`. */
export async function joinPieces(phone: Phone, seat: Seat, pieces: Piece[], onProgress: (share: number) => unknown) {
  const sounds: Sound[] = [];
  const missing: Missing[] = [];
  for (const [index, { passage, take, fromMs, toMs }] of pieces.entries()) {
    await onProgress(index / pieces.length);
    const file = await phone.fetchAudio(seat, passage.id, take).then(
      (fileId) => phone.device.files.read(fileId),
      (error: unknown) => (error instanceof ServerError ? undefined : Promise.reject(error)),
    );
    const sound = file && readM4a(file);
    if (!sound) missing.push({ reference: passage.reference, why: file ? 'unreadable' : 'audioElsewhere' });
    else
      sounds.push(...(sounds.length > 0 ? [silence(sound, PAUSE_BETWEEN_PASSAGES_MS)] : []), cut(sound, fromMs, toMs));
  }
  const [first, ...rest] = sounds;
  return { bytes: first && writeM4a(join([first, ...rest])), missing };
}
