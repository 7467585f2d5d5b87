import { Directory, File } from 'expo-file-system';
import { snapshotSchema, type Snapshot } from '../../types/snapshot';
import { tickSchema, type Tick } from '../../types/tick';
import { parseJson } from './parseJson';

/** Writes beside the file and then moves, so that no reader finds half of it. */
async function writeWhole(file: File, value: Snapshot | Tick): Promise<void> {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  const draft = new File(`${file.uri}.draft`);
  await draft.write(JSON.stringify(value));
  draft.moveSync(file, { overwrite: true });
}

/** A damaged file is thrown away. One that will not open is left for the next time. */
function readTick(file: File): Tick | undefined {
  try {
    const tick = parseJson(tickSchema, file.textSync());
    if (!tick) file.delete();
    return tick;
  } catch {
    return undefined;
  }
}

/** The files that the app and a widget share. Each tick has its own, so no write undoes another. */
export function createGlanceFiles(root: () => Directory) {
  const snapshotFile = () => new File(root(), 'snapshot.json');
  const ticksFolder = () => new Directory(root(), 'ticks');
  const tickFile = ({ id }: Tick) => new File(ticksFolder(), `${id}.json`);
  let tickListener: (() => void) | undefined;

  return {
    writeSnapshot: (snapshot: Snapshot) => writeWhole(snapshotFile(), snapshot),

    readSnapshot(): Snapshot | undefined {
      const file = snapshotFile();
      return file.exists ? parseJson(snapshotSchema, file.textSync()) : undefined;
    },

    async addTick(tick: Tick): Promise<void> {
      await writeWhole(tickFile(tick), tick);
      tickListener?.();
    },

    readTicks(): Tick[] {
      const folder = ticksFolder();
      return (folder.exists ? folder.list() : [])
        .filter((entry) => entry instanceof File)
        .filter((file) => file.extension === '.json')
        .flatMap((file) => readTick(file) ?? []);
    },

    removeTicks(ticks: Tick[]): void {
      for (const file of ticks.map(tickFile)) if (file.exists) file.delete();
    },

    onTick(listener: () => void): void {
      tickListener = listener;
    },
  };
}
