import type { Meter } from '@obt/audio';

export type MicrophoneTrouble = 'denied' | 'busy' | 'missing' | 'insecure';

export class MicrophoneError extends Error {
  constructor(readonly trouble: MicrophoneTrouble) {
    super(trouble);
  }
}

export interface MicrophoneListener {
  /**
   * The file that a phone is about to record into. Recording waits for this, so that a kill can't orphan it.
   * For a listener without it, the phone keeps no file.
   */
  onFile?(fileUri: string): Promise<void>;
  /** The next bytes of an ADTS stream, cut anywhere. */
  onBytes(bytes: Uint8Array): void;
  /** One reading for each 50 ms of that stream, in dBFS. */
  onLevel(db: number): void;
  /** A call, the app leaving the front, or the device failing. The listener must close it. */
  onInterrupted(): void;
}

export interface Microphone {
  meter: Meter;
  /** Loads what `open` will need, so that it is quick. */
  prepare?(): void;
  /** Never asks the user. */
  isDenied(): Promise<boolean>;
  /** Resolves once it is live, or throws `MicrophoneError`. `close` delivers the last bytes before it resolves. */
  open(listener: MicrophoneListener): Promise<{ close(): Promise<void> }>;
  readFile(fileUri: string, fromByte: number): Promise<Uint8Array>;
  removeFile(fileUri: string): Promise<void>;
}
