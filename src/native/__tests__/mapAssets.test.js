import { Directory, File, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';

import { loadMapAssets } from '../mapAssets';

const mockGlyphPack = { hash: 'abc' };

jest.mock('expo-asset', () => ({
  Asset: { loadAsync: async () => [{ localUri: 'file:///bundle/riviera.pmtiles' }, mockGlyphPack] },
}));

const getRangeFile = () => new File(Paths.document, 'glyphs-abc/Outfit/0-255.pbf');

beforeEach(() => {
  const directory = new Directory(Paths.document, 'glyphs-abc');
  if (directory.exists) directory.delete();
  const packFile = new File(Paths.cache, 'glyphs.zip');
  packFile.create({ intermediates: true, overwrite: true });
  packFile.write(zipSync({ 'Outfit/0-255.pbf': Uint8Array.of(1, 2, 3) }));
  mockGlyphPack.localUri = packFile.uri;
});

test('addresses the archive as a local file through the pmtiles scheme', async () => {
  expect((await loadMapAssets()).archiveUrl).toBe('pmtiles://file:///bundle/riviera.pmtiles');
});

test('unpacks each range where glyphsUrl points', async () => {
  const { glyphsUrl } = await loadMapAssets();
  const rangeFile = new File(glyphsUrl.replace('{fontstack}', 'Outfit').replace('{range}', '0-255'));
  expect([...(await rangeFile.bytes())]).toEqual([1, 2, 3]);
});

test('does not unpack a second time', async () => {
  await loadMapAssets();
  new File(mockGlyphPack.localUri).delete();
  await expect(loadMapAssets()).resolves.toHaveProperty('glyphsUrl');
});

test('rewrites the ranges of an interrupted run', async () => {
  getRangeFile().create({ intermediates: true });
  await loadMapAssets();
  expect([...(await getRangeFile().bytes())]).toEqual([1, 2, 3]);
});
