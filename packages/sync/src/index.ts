export type { Joining } from './accounts';
export type { Change } from './changes';
export type { Device, Request, Seat } from './device';
export { audioFileId } from './local/audio';
export { readPreference, THIS_PHONE, writePreference } from './local/preferences';
export type { PhoneDb, PhoneTables } from './local/tables';
export { Phone, type Recording } from './phone';
export { failedWith, ServerError } from './remote/api';
export type { Connection } from './remote/syncer';
export * from './views/passages';
export { readPresence, type Current, type Membership, type Person, type Presence } from './views/people';
export { readHeldOps, readPassage, readStudyAudio, readTeam, type PassageView, type Team } from './views/scopes';
export {
  listNotices,
  readAudioPlaces,
  type AudioPlace,
  type Notice,
  type SyncStatus,
  type TakeKey,
} from './views/status';
export { tryMicrophone, type MicrophoneReport } from './recording/check';
export { readTakeLevels, spliceTakes, whole, type Part } from './recording/editing';
export * from './recording/microphone';
export { isRecording, Recorder, type RecorderState, type StopCause } from './recording/recorder';
export type { RecordingRequest } from './recording/sittings';
export { Watched } from './watched';
export { SILENT_METER } from './recording/run';
export {
  amountOf,
  listTransfers,
  readLackingAmount,
  readSpareAmount,
  WIFI_ONLY_KEY,
  type Amount,
} from './views/transfers';
export { PHONE_MIGRATIONS } from './local/tables';
export { sendOverHttp } from './remote/http';
export { KEEP_OFFLINE_KEY } from './views/wanted';
export { backParts, rangeToMend, type BackPart } from './recording/parts';
export * from './views/progress';
export { joinPieces, listShareable, type Shared } from './recording/sharing';
export * from './views/prompts';
export type { Opened } from './carry/open-part';
export { CarryRefused, type Source } from './carry/envelope';
export type { Choice as CarryChoice } from './carry/gather';
