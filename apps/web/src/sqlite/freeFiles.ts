const RETRY_MS = 50;
const MAX_TRIES = 200;

async function waitUntilFree(file: FileSystemFileHandle): Promise<void> {
  for (let tryCount = 1; ; tryCount++) {
    try {
      return (await file.createSyncAccessHandle()).close();
    } catch (error) {
      if (tryCount === MAX_TRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

async function listFiles(folder: FileSystemDirectoryHandle): Promise<FileSystemFileHandle[]> {
  const files: FileSystemFileHandle[] = [];
  for await (const entry of folder.values()) {
    files.push(...(entry.kind === 'file' ? [entry] : await listFiles(entry)));
  }
  return files;
}

/**
 * A closing tab's Web Lock can come free a moment before its files do, and opfs-sahpool answers a
 * file that it cannot open by deleting every database.
 */
export async function waitUntilFilesAreFree(folderName: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(folderName, { create: true });
  await Promise.all((await listFiles(folder)).map(waitUntilFree));
}
