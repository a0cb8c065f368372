import type { InputFile, Readers } from '@obt/scripture/import';
import type { Device, Source, Watched } from '@obt/sync';
import type { Kysely } from 'kysely';

/** Each capability is `x.ts` for phones and `x.web.ts` for the browser, behind one type from here. */

export interface Storage {
  /** `onWaiting` is called if another tab of the browser has the database. */
  openDatabase<Tables>(onWaiting: () => void): Promise<Kysely<Tables>>;
  files: Device['files'];
  secrets: Device['secrets'];
  playableUrl(fileId: string): Promise<{ url: string; release(): void }>;
  freeBytes(): Promise<number>;
  /** For launch: removes the passing files of earlier runs. A browser has none. */
  removeLeftovers?(): Promise<void>;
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
  /** Comes before each `play`, so that `play` itself sounds at once. */
  prepare?(): Promise<void>;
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

export interface Locale {
  /** Language tags, the most wanted first. */
  preferred(): string[];
  set(language: string, isRightToLeft: boolean): Promise<void>;
}

/** The device's own voice, which needs no network. */
export interface Voice {
  /** Resolves when it has ended or was stopped, and to false if there is no voice for the language. */
  say(text: string, language: string): Promise<boolean>;
  stop(): void;
}

/** What only a laptop has. Each function returns the one that ends it. */
export interface Desktop {
  /** The listener says whether it took the key. It hears none while someone types. */
  onKey(listener: (key: string) => boolean): () => void;
  onFilesDropped(listener: (files: InputFile[]) => void): () => void;
  /** Keeps the app for use offline, and offers each new version once it is all here. */
  install(onUpdate: (update: () => void) => void): void;
  /** A browser records and stores only over HTTPS or at localhost. */
  isSecure: boolean;
}

export type OpenFile = Source & { close(): void };

/** Carry files, which may be larger than memory. */
export interface LargeFiles {
  /** `handOver` ends it: a download in the browser, and the share sheet on a phone. */
  create(name: string): { write(bytes: Uint8Array): void; handOver(): Promise<void>; discard(): void };
  /** Undefined if the person chose none. */
  pick(): Promise<OpenFile | undefined>;
}

/** A file that was tapped in another app, such as a chat, to be opened by this one. */
export interface Incoming {
  /** Its address, until it is taken. */
  waiting: Watched<string | undefined>;
  take(): Promise<OpenFile> | undefined;
}
