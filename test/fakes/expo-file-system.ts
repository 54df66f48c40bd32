import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { afterThisTest } from '../cleanup';

// expo-file-system's API on real files that last for one test. It refuses what the native
// modules refuse: creating twice, a missing parent, deleting nothing, replacing unasked.

let root: string | null = null;
let isDiskFull = false;
let folderToPick: Directory | null = null;

function area(name: string) {
  if (!root) {
    const made = (root = fs.mkdtempSync(path.join(tmpdir(), 'ad-free-music-files-')));
    afterThisTest(() => {
      root = null;
      fs.rmSync(made, { recursive: true, force: true });
    });
  }
  fs.mkdirSync(path.join(root, name), { recursive: true });
  return new Directory(path.join(root, name));
}

type Part = string | Entry;
type Relocation = { overwrite?: boolean };
type Creation = Relocation & { intermediates?: boolean; idempotent?: boolean };

function toPath(part: Part) {
  if (typeof part !== 'string') return part.path;
  return part.startsWith('file:') ? fileURLToPath(part) : part;
}

abstract class Entry {
  /** Not in the real API: where the entry is on this machine. */
  path: string;

  constructor(...parts: Part[]) {
    this.path = path.resolve(path.join(...parts.map(toPath)));
  }

  protected get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.path));
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  private targetOf(destination: Entry, { overwrite }: Relocation = {}) {
    const isInside =
      destination instanceof Directory && (this instanceof File || destination.exists);
    const target = isInside ? path.join(destination.path, this.name) : destination.path;
    if (!this.stats) throw new Error(`'${this.path}' does not exist`);
    if (!fs.existsSync(path.dirname(target))) throw new Error('Destination does not exist');
    if (fs.existsSync(target) && !overwrite) throw new Error('Destination already exists');
    fs.rmSync(target, { recursive: true, force: true });
    return target;
  }

  copySync(destination: Entry, options?: Relocation) {
    requireSpace();
    fs.cpSync(this.path, this.targetOf(destination, options), { recursive: true });
  }

  async copy(destination: Entry, options?: Relocation) {
    this.copySync(destination, options);
  }

  /** The object then points at the new place. */
  moveSync(destination: Entry, options?: Relocation) {
    const target = this.targetOf(destination, options);
    fs.renameSync(this.path, target);
    this.path = target;
  }

  async move(destination: Entry, options?: Relocation) {
    this.moveSync(destination, options);
  }

  rename(name: string) {
    this.moveSync(new File(this.parentDirectory, name));
  }
}

export class File extends Entry {
  get uri() {
    return pathToFileURL(this.path).href;
  }

  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? 0;
  }

  get extension() {
    return path.extname(this.path);
  }

  get lastModified() {
    return this.stats?.mtimeMs ?? null;
  }

  get modificationTime() {
    return this.lastModified;
  }

  create({ intermediates, overwrite }: Creation = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  /** On a full disk the file has been emptied by the time the write fails. */
  writeSync(content: string | Uint8Array, { append = false } = {}) {
    fs.writeFileSync(this.path, isDiskFull ? '' : content, { flag: append ? 'a' : 'w' });
    requireSpace();
  }

  async write(content: string | Uint8Array, options?: { append?: boolean }) {
    this.writeSync(content, options);
  }

  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async text() {
    return this.textSync();
  }

  bytesSync() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async bytes() {
    return this.bytesSync();
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!folderToPick) throw new Error('The file picker was cancelled by the user');
    return folderToPick;
  }

  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }

  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates, overwrite, idempotent }: Creation = {}) {
    if (this.exists && idempotent) return;
    if (this.exists && !overwrite) throw new Error(`'${this.path}' already exists`);
    if (this.exists) this.delete();
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list(): (File | Directory)[] {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }

  createFile(name: string) {
    const file = new File(this, name);
    file.create();
    return file;
  }

  createDirectory(name: string) {
    const folder = new Directory(this, name);
    folder.create();
    return folder;
  }
}

export const Paths = {
  get cache() {
    return area('cache');
  },
  get document() {
    return area('document');
  },
};

function requireSpace() {
  if (isDiskFull) throw new Error('write failed: ENOSPC (No space left on device)');
}

/** While the disk is full, every write and copy fails. */
export function setDiskFull(isFull = true) {
  isDiskFull = isFull;
  afterThisTest(() => (isDiskFull = false));
}

/** Makes a folder outside the app, which the user will choose in the folder picker. */
export function willPickFolder() {
  afterThisTest(() => (folderToPick = null));
  return (folderToPick = area('outside'));
}

/** The names of all files under a folder, at any depth. */
export function filesUnder(folder: Directory): string[] {
  return folder.list().flatMap((entry) => (entry instanceof File ? entry.name : filesUnder(entry)));
}
