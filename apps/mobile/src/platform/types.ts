import type { InputFile, Readers } from '@obt/scripture/import';
import type { Device } from '@obt/sync';
import type { Kysely } from 'kysely';

/** Each capability is `x.ts` for phones and `x.web.ts` for the browser, behind one type from here. */

export interface Storage {
  /** `onWaiting` is called if another tab of the browser has the database. */
  openDatabase<Tables>(onWaiting: () => void): Promise<Kysely<Tables>>;
  files: Device['files'];
  secrets: Device['secrets'];
  playableUrl(fileId: string): Promise<{ url: string; release(): void }>;
  freeBytes(): Promise<number>;
}

export interface System {
  /** The server that served this page. A phone has none. */
  ownServerUrl: string | undefined;
  openSettings: (() => void) | undefined;
  description: string;
  /** A browser can't tell Wi-Fi from mobile data. */
  knowsNetworkType: boolean;
  shareText(text: string): Promise<'shared' | 'copied'>;
  /** Empty if the person chose none. */
  pickFiles(kind: 'content' | 'audio'): Promise<InputFile[]>;
  /** A download in the browser, and the share sheet on a phone. */
  saveFile(name: string, content: string | Uint8Array, mimeType: string): Promise<void>;
  /** Leaves a large file to the browser's downloads, which go on in the background and resume. */
  download(url: string): Promise<void>;
  readWorkbook: Readers['readWorkbook'];
  /** Readies the QR reader. */
  prepareScanner(): Promise<void>;
  /** Keeps the app itself for use offline. */
  install(): void;
}

export interface Background {
  /** Must be called as the code loads: the system may start the app for this alone, without any screen. */
  define(work: () => Promise<void>): void;
  schedule(): Promise<void>;
}

export interface Playback {
  fileId: string;
  playing: boolean;
  positionMs: number;
  /** Where it will stop. It tells apart the players of several parts of one file. */
  untilMs: number;
  failed: boolean;
}

/** One loaded file, as the platform plays it. */
export interface Track {
  play(): Promise<void>;
  pause(): void;
  seek(positionMs: number): Promise<void>;
  setRate(rate: number): void;
  release(): void;
}

export type LoadTrack = (
  url: string,
  listener: { onProgress(positionMs: number, playing: boolean): void; onEnd(): void; onError(): void },
) => Track;
