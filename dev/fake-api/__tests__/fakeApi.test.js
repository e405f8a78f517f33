/** @jest-environment node */
import fs from 'node:fs';
import path from 'node:path';

import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import { create as createHttpClient } from 'axios';
import YAML from 'yaml';

import { DEFAULT_RESPONSES, startFakeApi } from '..';
import { SERVER_DIRECTORY } from '../../lib/paths';

const openApi = YAML.parse(fs.readFileSync(path.join(SERVER_DIRECTORY, 'openapi.yaml'), 'utf8'));
const ajv = addFormats(new Ajv({ strict: false, allErrors: true })).addSchema(openApi, 'openapi');

function listSchemaErrors({ $ref }, value) {
  ajv.validate(`openapi${$ref}`, value);
  return ajv.errors ?? [];
}

let fakeApi;
let client;

beforeEach(async () => {
  fakeApi = await startFakeApi();
  client = createHttpClient({ baseURL: fakeApi.url, adapter: 'http', validateStatus: null });
});

afterEach(() => fakeApi.close());

test.each(Object.keys(DEFAULT_RESPONSES))('%s conforms to openapi.yaml', async (route) => {
  const [method, url] = route.split(' ');
  const { status, data } = await client.request({ method, url });

  const documentedResponse = openApi.paths[url][method.toLowerCase()].responses[status];
  expect(documentedResponse).toBeDefined();
  const schema = documentedResponse.content?.['application/json'].schema;
  expect(schema ? listSchemaErrors(schema, data) : data).toHaveLength(0);
});

test('answers an error status with a problem document', async () => {
  fakeApi.setResponse('POST /plan', { status: 500 });

  const { status, data } = await client.post('/plan', {});

  expect(status).toBe(500);
  expect(listSchemaErrors({ $ref: '#/components/schemas/Problem' }, data)).toEqual([]);
});

test('answers a delayed route after a later request', async () => {
  fakeApi.setResponse('GET /alerts', { delayMs: 60_000 });

  const delayedResponse = client.get('/alerts').catch(() => null);
  const firstResponse = await Promise.race([delayedResponse, client.get('/bikes')]);

  expect(firstResponse.config.url).toBe('/bikes');
});

test('lets the client time out on a hanging route', async () => {
  fakeApi.setResponse('POST /plan', { hang: true });

  await expect(client.post('/plan', {}, { timeout: 50 })).rejects.toMatchObject({ code: 'ECONNABORTED' });
});

test('records each request with its body', async () => {
  await client.post('/deletion-requests', { installId: 'id' });

  expect(fakeApi.requests).toMatchObject([{ method: 'POST', path: '/deletion-requests', body: { installId: 'id' } }]);
});

test('restores the fixed responses on reset', async () => {
  fakeApi.setResponse('GET /bikes', { status: 503 });
  fakeApi.reset();

  expect((await client.get('/bikes')).status).toBe(200);
});

test('refuses to override an unknown route', () => {
  expect(() => fakeApi.setResponse('GET /plan', { status: 500 })).toThrow('no route "GET /plan"');
});
