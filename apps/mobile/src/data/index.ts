export { useArrivedShare, useLevels, usePlayback, useRecorder, useThresholdDb, useWatched, useWaveform } from './audio';
export { useCommands } from './commands';
export { showStoredLanguage, useLanguage } from './language';
export { useLockOnReturn, usePreference } from './preferences';
export { MembershipContext, useCan, useMe, usePresence } from './presence';
export { useList, useNameOf, usePassage, useStudyAudio, useTeam } from './rows';
export {
  keepInSync,
  openServices,
  ServicesContext,
  syncInBackground,
  usePhone,
  useServices,
  waitingUpdate,
  type Services,
} from './services';
export { serverErrorText, useAudioPlace, useNotices, useStored, useSyncStatus } from './sync';
