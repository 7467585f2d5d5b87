import type { FilesService } from '../../src/services/files';

/** Keeps what is shared, and picks the last of it. */
export function createFilesStandIn() {
  const shared: { name: string; text: string }[] = [];
  const service: FilesService = {
    async share(name, text) {
      shared.push({ name, text });
    },
    async pick() {
      const file = shared.at(-1);
      return file ? { size: file.text.length, text: async () => file.text } : null;
    },
  };
  return { ...service, shared };
}
