import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedFile = { size: number; text(): Promise<string> };

export type FilesService = {
  /** Opens the share sheet. It resolves when the sheet closes, whether or not the file was sent. */
  share(name: string, text: string): Promise<void>;
  /** Null if the user backs out. */
  pick(): Promise<PickedFile | null>;
};

export const phoneFiles: FilesService = {
  async share(name, text) {
    const file = new File(new Directory(Paths.cache, 'exports'), name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pick() {
    const { result } = await File.pickFileAsync({});
    return result;
  },
};
