export { FrameScanner, soundFromAdts } from './adts';
export { VoiceDetector, type Stretch } from './detector';
export * from './levels';
export { readLevels, readM4a, writeM4a } from './m4a';
export { concatBytes, cut, durationMsOf, FormatsDiffer, join, silence, type Format, type Sound } from './sound';
export { checkSound, type Fault } from './sound-check';
export * from './files';
export * from './pauses';
