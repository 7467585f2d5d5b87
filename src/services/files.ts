import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export type PickedFile = { size: number; bytes(): Promise<Uint8Array> };

export type FilesService = {
  /** Opens the share sheet. It resolves when the sheet closes, whether or not the file was sent. */
  share(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Null if the user backs out. */
  pick(): Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking leave in the app's cache. */
  clearCopies(): Promise<void>;
};

const COPY_FOLDERS = ['shared', 'picked'] as const;

type CopyFolder = (typeof COPY_FOLDERS)[number];

function remove(name: CopyFolder): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

function emptyFolder(name: CopyFolder): Directory {
  remove(name);
  const folder = new Directory(Paths.cache, name);
  folder.create();
  return folder;
}

export const phoneFiles: FilesService = {
  async share(name, bytes) {
    // The file outlives the sheet, because on Android the chosen app may read it afterwards.
    const file = new File(emptyFolder('shared'), name);
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pick() {
    // Any type can be picked: mail and cloud apps often label JSON as something else.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    // iOS hands over a copy, in a folder that `Paths` does not name. Android hands over the original.
    if (Platform.OS === 'ios') await file?.move(emptyFolder('picked'));
    return file;
  },
  clearCopies: async () => COPY_FOLDERS.forEach(remove),
};
