// expo-file-system's own JavaScript runs here, over the in-memory disk that it ships for tests.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { phoneFiles } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const bytes = Uint8Array.from(Buffer.from('{"title":"Café"}'));

function filesIn(folder) {
  return folder.list().flatMap((entry) => (entry instanceof File ? entry.name : filesIn(entry)));
}

/** Makes the picker answer with a file outside the cache. */
function offerFile() {
  const file = new File(Paths.document, 'mine.json');
  file.write(bytes);
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValue({ canceled: false, result: new File(file.uri) });
  return file;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await phoneFiles.clearCopies();
});

it('writes the file and hands it to the share sheet as JSON', async () => {
  await phoneFiles.share('soak.json', bytes);

  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('{"title":"Café"}');
  expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' });
});

it('keeps only the latest shared file', async () => {
  await phoneFiles.share('first.json', bytes);

  await phoneFiles.share('second.json', bytes);

  expect(filesIn(Paths.cache)).toEqual(['second.json']);
});

it('rejects when the share sheet will not open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));

  await expect(phoneFiles.share('soak.json', bytes)).rejects.toThrow('Another share');
});

it.each(['ios', 'android'])('gives the size and the bytes of a picked file on %s', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  offerFile();

  const picked = await phoneFiles.pick();

  expect(picked.size).toBe(bytes.length);
  expect([...(await picked.bytes())]).toEqual([...bytes]);
});

it('can pick the same file twice', async () => {
  offerFile();
  await phoneFiles.pick();
  offerFile();

  expect((await phoneFiles.pick()).size).toBe(bytes.length);
});

it('gives null when the picker is closed', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

  expect(await phoneFiles.pick()).toBeNull();
});

it('clears the shared file and the copy that iOS made of a picked one', async () => {
  const copy = offerFile();
  await phoneFiles.pick();
  await phoneFiles.share('soak.json', bytes);

  await phoneFiles.clearCopies();

  expect(copy.exists).toBe(false);
  expect(filesIn(Paths.cache)).toEqual([]);
});

it("leaves the user's own file where it is on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const original = offerFile();
  await phoneFiles.pick();

  await phoneFiles.clearCopies();

  expect(original.exists).toBe(true);
});
