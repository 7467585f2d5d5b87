import type { FilesService, PickedFile } from '../../src/services/files';

/** Keeps what is shared. The picker gives back the file that was last shared or handed in. */
export function createFilesStandIn() {
  const shared: { name: string; bytes: Uint8Array }[] = [];
  let picked: PickedFile | null = null;
  let hasCopies = false;

  function handIn(bytes: Uint8Array) {
    picked = { size: bytes.length, bytes: async () => bytes };
  }

  const service: FilesService = {
    async share(name, bytes) {
      shared.push({ name, bytes });
      handIn(bytes);
      hasCopies = true;
    },
    pick: async () => picked,
    async clearCopies() {
      hasCopies = false;
    },
  };
  return { ...service, shared, handIn, hasCopies: () => hasCopies };
}

function asPicked(file: File): PickedFile {
  return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

/** In the preview a download stands in for the share sheet, and the browser picks the file. */
export const browserFiles: FilesService = {
  async share(name, bytes) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/json' }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ? asPicked(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
  clearCopies: async () => undefined,
};
