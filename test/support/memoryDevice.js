/** In-memory device services. Reuse an instance across engines to simulate a restart. */

/** Android cannot read back a value above about this size. */
const MAX_VALUE_BYTES = 2_000_000;

/** Set `isFull` to make writes fail. */
export function createMemoryStorage(values = new Map()) {
  return {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    async getMany(keys) {
      const oversizedKey = keys.find((key) => Buffer.byteLength(values.get(key) ?? '') > MAX_VALUE_BYTES);
      if (oversizedKey) throw new Error(`Value of key "${oversizedKey}" is too large to read`);
      return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
    },
    async setMany(entries) {
      if (this.isFull) throw new Error('Storage quota exceeded');
      for (const [key, value] of Object.entries(entries)) values.set(key, value.toWellFormed());
    },
    async removeMany(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}

/** `importFile` takes base64 `data:` URIs. */
export function createMemoryFiles() {
  const contents = new Map();
  const readBytes = async (path) => {
    if (!contents.has(path)) throw new Error(`No stored file at path "${path}"`);
    return contents.get(path);
  };
  return {
    contents,
    readBytes,
    importFile: async (uri, path) => void contents.set(path, Buffer.from(uri.split(',')[1], 'base64')),
    writeBytes: async (path, bytes) => void contents.set(path, bytes),
    getUri: async (path) => `file:///${path}`,
    async createUploadBody(path) {
      const body = new FormData();
      body.set('file', new Blob([await readBytes(path)]), 'upload');
      return body;
    },
    async remove(path) {
      for (const candidate of contents.keys()) {
        if (candidate === path || candidate.startsWith(`${path}/`)) contents.delete(candidate);
      }
    },
  };
}

/** `pending` maps each scheduled id to its time. `press(id)` simulates a tap on a notification. */
export function createMemoryPush() {
  const pending = new Map();
  const listeners = new Set();
  return {
    pending,
    press: (id) => listeners.forEach((listener) => listener(id)),
    register: async () => true,
    schedule: async (id, when) => void pending.set(id, when),
    cancel: async (id) => void pending.delete(id),
    listScheduledIds: async () => [...pending.keys()],
    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
