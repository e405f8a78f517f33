const assert = require('node:assert/strict');
const fs = require('node:fs');
const { before, describe, test } = require('node:test');

const { exportReleaseBundles, listBundleProblems } = require('./bundles');

describe('listBundleProblems', () => {
  const bundle = { platform: 'ios', bytecodeBytes: 6_000_000, sources: ['/src/App.js', '/node_modules/a/dev/b.js'] };

  test('accepts a bundle at the size limit that has only shipped code', () => {
    assert.deepEqual(listBundleProblems(bundle), []);
  });

  test('reports a file from dev/', () => {
    assert.deepEqual(listBundleProblems({ ...bundle, sources: ['/dev/feeds/index.js'] }), [
      'The ios bundle contains the development file /dev/feeds/index.js.',
    ]);
  });

  test('reports bytecode over 6 MB', () => {
    assert.deepEqual(listBundleProblems({ ...bundle, bytecodeBytes: 6_000_001 }), [
      'The ios bundle has 6000001 bytes of bytecode; the limit is 6000000.',
    ]);
  });
});

describe('expo export', () => {
  // Unique, so that a value left in Metro's cache by an earlier export cannot pass.
  const apiUrl = `https://api.example.org/${Date.now()}`;
  let bundles;

  before(async () => {
    bundles = await exportReleaseBundles({ EXPO_PUBLIC_API_URL: apiUrl });
  });

  test('bundles the app for both platforms', () => {
    const appBundles = bundles.filter(({ sources }) => sources.includes('/src/App.js'));
    assert.deepEqual(appBundles.map(({ platform }) => platform).sort(), ['android', 'ios']);
  });

  test('stays under the bytecode limit and leaves out development code', (context) => {
    for (const { platform, bytecodeBytes } of bundles) context.diagnostic(`${platform}: ${bytecodeBytes} bytes`);
    assert.deepEqual(bundles.flatMap(listBundleProblems), []);
  });

  test('embeds the API address', () => {
    for (const { filePath } of bundles) assert.ok(fs.readFileSync(filePath).includes(apiUrl), filePath);
  });

  for (const invalidUrl of ['http://api.example.org', 'api.example.org', '']) {
    test(`refuses the API address "${invalidUrl}"`, async () => {
      await assert.rejects(exportReleaseBundles({ EXPO_PUBLIC_API_URL: invalidUrl }), /to be an https:\/\/ address/);
    });
  }
});
