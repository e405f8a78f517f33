// SQLite in WebAssembly. The database lives in memory, and each write copies its file to IndexedDB.

const FILE_STORE = 'files';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function openFileStore() {
  const request = indexedDB.open('mimosa-sqlite');
  request.onupgradeneeded = () => request.result.createObjectStore(FILE_STORE);
  const storage = await waitForRequest(request);
  const getStore = (mode) => storage.transaction(FILE_STORE, mode).objectStore(FILE_STORE);
  return {
    readFile: (name) => waitForRequest(getStore('readonly').get(name)),
    writeFile: (name, bytes) => waitForRequest(getStore('readwrite').put(bytes, name)),
    deleteFile: (name) => waitForRequest(getStore('readwrite').delete(name)),
  };
}

async function loadSqlite() {
  // Metro cannot bundle this module, so the browser loads it as a static file.
  const moduleUrl = '/sqlite3.mjs';
  globalThis.sqlite3ApiConfig = { warn: () => {} };
  const { default: initializeSqlite } = await import(/* @metro-ignore */ moduleUrl);
  return initializeSqlite();
}

export async function openDatabase(name) {
  const [{ oo1, capi, wasm }, { readFile, writeFile, deleteFile }] = await Promise.all([loadSqlite(), openFileStore()]);
  const connection = new oo1.DB();
  const bytes = await readFile(name);
  if (bytes) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(bytes);
    connection.checkRc(capi.sqlite3_deserialize(connection, 'main', pointer, bytes.length, bytes.length, flags));
  }

  const toBindings = (parameters) => (parameters?.length ? parameters : undefined);
  async function execute(sql, parameters) {
    connection.exec({ sql, bind: toBindings(parameters) });
    await writeFile(name, capi.sqlite3_js_db_export(connection));
  }
  return {
    execute,
    executeScript: execute,
    query: async (sql, parameters) => connection.selectObjects(sql, toBindings(parameters)),
    erase() {
      connection.close();
      return deleteFile(name);
    },
  };
}
