/**
 * A record is one storage key that holds `{ version, state }` as JSON.
 *
 * A schema has exactly one validator. With `isValidItem` (an array) or `isValidField` (an object), an invalid
 * item or field is dropped and the rest is kept. With `isValid`, the state is kept or dropped whole.
 *
 * @typedef {object} RecordSchema
 * @property {string} name
 * @property {number} version
 * @property {Record<number, (state: any) => any>} [migrations] `migrations[n]` converts version n to n + 1.
 * @property {(state: any) => boolean} [isValid]
 * @property {(item: any) => boolean} [isValidItem]
 * @property {(field: string, value: any) => boolean} [isValidField]
 * @property {object} [defaults] With `isValidField`, the values of missing and invalid fields.
 */

const RECORD_KEY_PREFIX = 'mimosa/';
const BACKUP_KEY_PREFIX = 'mimosa/unreadable/';

function getRecordKey(schema) {
  return RECORD_KEY_PREFIX + schema.name;
}

function migrateState(schema, { version, state }) {
  if (!Number.isInteger(version) || version > schema.version) {
    throw new Error(`Record ${schema.name} has version ${version}; expected at most ${schema.version}`);
  }
  let migratedState = state;
  for (let fromVersion = version; fromVersion < schema.version; fromVersion += 1) {
    migratedState = schema.migrations[fromVersion](migratedState);
  }
  return migratedState;
}

function validateState(schema, state) {
  if (schema.isValidItem) {
    const items = state.filter(schema.isValidItem);
    return { state: items, isIntact: items.length === state.length };
  }
  if (schema.isValidField) {
    const fields = Object.entries(state);
    const validFields = fields.filter(([field, value]) => schema.isValidField(field, value));
    return {
      state: { ...schema.defaults, ...Object.fromEntries(validFields) },
      isIntact: validFields.length === fields.length,
    };
  }
  return schema.isValid(state) ? { state, isIntact: true } : { state: undefined, isIntact: false };
}

/** @returns {{ state: any, isIntact: boolean }} `state` is undefined when nothing in `text` is usable. */
function decodeRecord(schema, text) {
  if (text === null) return { state: undefined, isIntact: true };
  try {
    return validateState(schema, migrateState(schema, JSON.parse(text)));
  } catch {
    return { state: undefined, isIntact: false };
  }
}

/** Returns the usable state of a record, or undefined, and never writes. */
export async function readRecord(storage, schema) {
  return decodeRecord(schema, await storage.getItem(getRecordKey(schema))).state;
}

export function writeRecord(storage, schema, state) {
  return storage.setItem(getRecordKey(schema), JSON.stringify({ version: schema.version, state }));
}

/**
 * Reads a record for later writing. Text that is not wholly valid is first copied to a backup key of its own.
 * Rejects when the read or the backup fails; the caller must then not write the record.
 */
export async function openRecord({ storage, createUuid }, schema) {
  const text = await storage.getItem(getRecordKey(schema));
  const { state, isIntact } = decodeRecord(schema, text);
  if (!isIntact) {
    await storage.setItem(`${BACKUP_KEY_PREFIX}${schema.name}/${createUuid()}`, text);
    await (state === undefined ? storage.removeItem(getRecordKey(schema)) : writeRecord(storage, schema, state));
  }
  return { state, isIntact };
}

/** Removes every record and backup except the records of `retainedSchemas`. */
export async function removeRecords(storage, retainedSchemas) {
  const retainedKeys = retainedSchemas.map(getRecordKey);
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(RECORD_KEY_PREFIX) && !retainedKeys.includes(key)));
}
