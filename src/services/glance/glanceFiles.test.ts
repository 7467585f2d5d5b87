import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { aSnapshot, aTick } from '../../../test/support/glance';
import { MONDAY } from '../../../test/support/records';
import { createGlanceFiles } from './glanceFiles';

let root;
const files = createGlanceFiles(() => root);

beforeEach(() => {
  root = new Directory(Paths.cache, randomUUID());
});

function aFile(path, text) {
  const file = new File(root, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(text);
  return file;
}

describe('the snapshot', () => {
  it('is absent until one is written', () => {
    expect(files.readSnapshot()).toBeUndefined();
  });

  it('replaces the one before it and leaves no copy', async () => {
    await files.writeSnapshot(aSnapshot({ [MONDAY]: ['Gym'] }));

    await files.writeSnapshot(aSnapshot());

    expect(files.readSnapshot()).toEqual(aSnapshot());
    expect(root.list().map((file) => file.name)).toEqual(['snapshot.json']);
  });

  it.each(['', '{"version":1,"days":[{', '{"version":2,"days":[]}', '{"version":1,"days":[{}]}'])(
    'is treated as absent when it holds %j',
    (text) => {
      aFile('snapshot.json', text);

      expect(files.readSnapshot()).toBeUndefined();
    },
  );
});

describe('a tick', () => {
  it('is read as the iOS widget writes it', () => {
    const id = 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F';
    aFile(
      `ticks/${id}.json`,
      `{"madeAt":1799704800000,"day":"2027-01-11","id":"${id}","taskId":"a"}`,
    );

    expect(files.readTicks()).toEqual([{ id, taskId: 'a', day: MONDAY, madeAt: 1799704800000 }]);
  });

  it('is kept once when it is sent twice', async () => {
    const tick = aTick('Gym');

    await files.addTick(tick);
    await files.addTick(tick);

    expect(files.readTicks()).toEqual([tick]);
  });

  it('survives the removal of those read before it was made', async () => {
    await files.addTick(aTick('Gym'));
    const earlier = files.readTicks();
    await files.addTick(aTick('Tidy desk'));

    files.removeTicks(earlier);

    expect(files.readTicks()).toMatchObject([{ taskId: 'Tidy desk' }]);
  });

  it.each([
    ['is empty', ''],
    ['is cut short', '{"id":"'],
    ['has an impossible day', JSON.stringify(aTick('a', { day: '2027-02-30' }))],
    ['has a path for an id', JSON.stringify(aTick('a', { id: '../snapshot' }))],
  ])('that %s is thrown away, and the others are read', async (_, text) => {
    const damaged = aFile('ticks/damaged.json', text);
    await files.addTick(aTick('Gym'));

    expect(files.readTicks()).toMatchObject([{ taskId: 'Gym' }]);
    expect(damaged.exists).toBe(false);
  });

  it('that is still being written is left alone', () => {
    const draft = aFile('ticks/new.json.draft', '{"id":"');

    expect(files.readTicks()).toEqual([]);
    expect(draft.exists).toBe(true);
  });

  it('that will not open is there the next time', async () => {
    await files.addTick(aTick('Gym'));
    jest.spyOn(File.prototype, 'textSync').mockImplementationOnce(() => {
      throw new Error('locked');
    });

    expect(files.readTicks()).toEqual([]);
    expect(files.readTicks()).toMatchObject([{ taskId: 'Gym' }]);
  });
});
