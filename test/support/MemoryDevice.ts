import {createHash} from 'node:crypto';

/** The app's records and files in memory. It outlives a relaunch and can fail at any write. */
export class MemoryDevice {
  records = new Map();
  fileBytes = new Map();
  externalBytes = new Map();
  writeCount = 0;
  /** Called before each write with its 1-based number. Throw or never resolve to inject a fault. */
  beforeWrite = async _writeNumber => {};
  /** Called before each storage read with its keys. */
  beforeRead = async _keys => {};

  storage = {
    getAllKeys: async () => {
      await this.beforeRead([]);
      return [...this.records.keys()];
    },
    getMany: async keys => {
      await this.beforeRead(keys);
      return keys.map(key => this.records.get(key) ?? null);
    },
    setMany: entries =>
      this.write(() => Object.entries(entries).forEach(entry => this.records.set(...entry))),
    removeMany: keys => this.write(() => keys.forEach(key => this.records.delete(key))),
  };

  files = {
    copyExternalFile: ({uri}, destination) =>
      this.write(() => this.fileBytes.set(getPath(destination), this.externalBytes.get(uri))),
    releaseExternalFile: async () => {},
    getByteCount: async file => this.readFile(file).length,
    hashFile: async file => createHash('sha256').update(this.readFile(file)).digest('hex'),
    readRange: async (file, offset, byteCount) =>
      this.readFile(file).slice(offset, offset + byteCount),
    appendBytes: (file, bytes) =>
      this.write(() => {
        const previousBytes = this.fileBytes.get(getPath(file)) ?? new Uint8Array();
        this.fileBytes.set(getPath(file), new Uint8Array(Buffer.concat([previousBytes, bytes])));
      }),
    moveFile: (source, destination) =>
      this.write(() => {
        this.fileBytes.set(getPath(destination), this.readFile(source));
        this.fileBytes.delete(getPath(source));
      }),
    deleteFile: file => this.write(() => this.fileBytes.delete(getPath(file))),
    listFiles: async directory =>
      [...this.fileBytes.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => ({name: path.slice(directory.length + 1), modifiedAtMs: 0})),
  };

  async write(applyChange) {
    this.writeCount += 1;
    await this.beforeWrite(this.writeCount);
    applyChange();
  }

  readFile(file) {
    const bytes = this.fileBytes.get(getPath(file));
    if (bytes === undefined) {
      throw new Error(`File not found: path=${getPath(file)}`);
    }
    return bytes;
  }

  /** Returns an `ExternalFile` with `content`, a string or bytes. */
  createExternalFile(name, content) {
    const uri = `memory://${this.externalBytes.size}`;
    const bytes = new Uint8Array(Buffer.from(content));
    this.externalBytes.set(uri, bytes);
    return {uri, name, mimeType: null, byteCount: bytes.length};
  }

  /** Returns a fault-free device with the same stored data, as a relaunch finds it. */
  clone() {
    const device = new MemoryDevice();
    device.records = new Map(this.records);
    device.fileBytes = new Map(this.fileBytes);
    return device;
  }
}

function getPath({directory, name}) {
  return `${directory}/${name}`;
}
