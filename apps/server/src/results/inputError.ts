/** A fault in the maintainer's files. The message says where it is and what to do. */
export class InputError extends Error {
  override name = 'InputError';
}

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'There is no such file or folder.',
  ENOTDIR: 'A folder was expected here.',
  EISDIR: 'A file was expected here, not a folder.',
  EACCES: 'You have no permission to read it.',
};

/** Runs `read`, and puts the path in front of any fault that it finds. */
export async function blamingPath<T>(path: string, read: () => Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    const fault = error instanceof InputError ? error.message : FILE_FAULTS[code];
    throw fault ? new InputError(`${path}: ${fault}`) : error;
  }
}
