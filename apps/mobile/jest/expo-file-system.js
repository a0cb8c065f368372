/** Files by address. As on a phone, a missing file or folder is an error. */
export const disk = { files: new Map(), folders: new Set(['file:///cache']) };

export const Paths = {
  document: { uri: 'file:///documents' },
  cache: { uri: 'file:///cache' },
  availableDiskSpace: 1e10,
};
export const FileMode = { ReadOnly: 'r' };

const address = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = address(parts);
  }
  create() {
    disk.folders.add(this.uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = address(parts);
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  content() {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    return disk.files.get(this.uri);
  }
  create() {
    if (!disk.folders.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error(`No folder for ${this.uri}`);
    disk.files.set(this.uri, new Uint8Array());
  }
  write(bytes) {
    this.content();
    disk.files.set(this.uri, bytes.slice());
  }
  async bytes() {
    return this.content().slice();
  }
  async move(target) {
    disk.files.set(target.uri, this.content());
    this.delete();
  }
  delete() {
    this.content();
    disk.files.delete(this.uri);
  }
  open() {
    const handle = {
      offset: 0,
      close() {},
      readBytes: (length) => this.content().slice(handle.offset, (handle.offset += length)),
    };
    return handle;
  }
}
