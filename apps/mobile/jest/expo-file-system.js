import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';

/** Files by address. Where the Kotlin and the Swift of expo-file-system differ, it refuses what either does. */
export const disk = { files: new Map(), folders: new Set(['file:///cache', 'file:///documents']), roomBytes: Infinity };

export const Paths = {
  document: { uri: 'file:///documents' },
  cache: { uri: 'file:///cache' },
  availableDiskSpace: 1e10,
};
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

class Path {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  checkCanCreate(mayExist) {
    if (!disk.folders.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error(`No folder for ${this.uri}`);
    if (this.exists && !mayExist) throw new Error(`${this.uri} already exists`);
  }
}

export class Directory extends Path {
  get exists() {
    return disk.folders.has(this.uri);
  }
  create({ idempotent } = {}) {
    this.checkCanCreate(idempotent);
    disk.folders.add(this.uri);
  }
  delete() {
    if (!disk.folders.delete(this.uri)) throw new Error(`No folder at ${this.uri}`);
    for (const uri of disk.files.keys()) if (uri.startsWith(`${this.uri}/`)) disk.files.delete(uri);
  }
}

export class File extends Path {
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? null;
  }
  content() {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    return disk.files.get(this.uri);
  }
  /** Another app's `content:` file can be read and copied, and no more. */
  checkIsOwn() {
    if (this.uri.startsWith('content:')) throw new Error(`Not supported for ${this.uri}`);
    this.content();
  }
  create({ overwrite } = {}) {
    this.checkCanCreate(overwrite);
    disk.files.set(this.uri, new Uint8Array());
  }
  write(content) {
    this.checkCanCreate(true);
    // Android writes bytes with one call to a channel, and ignores how many of them it took.
    this.store(Buffer.from(content), Platform.OS === 'android' && typeof content !== 'string');
  }
  store(bytes, mayFallShort) {
    disk.files.set(this.uri, new Uint8Array(bytes.subarray(0, disk.roomBytes)));
    if (bytes.length > disk.roomBytes && !mayFallShort) throw new Error('No space left on device');
  }
  async bytes() {
    return this.content().slice();
  }
  async copy(target, { overwrite } = {}) {
    target.checkCanCreate(overwrite);
    // `copyFileViaChannel` takes a pipe's length of zero at its word.
    disk.files.set(target.uri, this.uri.startsWith('content://pipe/') ? new Uint8Array() : this.content());
  }
  async move(target, options) {
    this.checkIsOwn();
    await this.copy(target, options);
    this.delete();
    this.uri = target.uri;
  }
  delete() {
    this.checkIsOwn();
    disk.files.delete(this.uri);
  }
  open(mode) {
    this.checkIsOwn();
    return new FileHandle(this, mode);
  }
}

class FileHandle {
  offset = 0;

  constructor(file, mode) {
    Object.assign(this, { file, mode });
  }
  checkMode(mode) {
    if (this.mode !== mode) throw new Error(`The handle is ${this.mode}, not ${mode}`);
  }
  readBytes(length) {
    this.checkMode(FileMode.ReadOnly);
    const bytes = this.file.content().slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }
  writeBytes(bytes) {
    this.checkMode(FileMode.WriteOnly);
    const before = this.file.content();
    this.file.store(
      Buffer.concat([before.subarray(0, this.offset), bytes, before.subarray(this.offset + bytes.length)]),
    );
    this.offset += bytes.length;
  }
  close() {
    this.mode = 'closed';
  }
}
