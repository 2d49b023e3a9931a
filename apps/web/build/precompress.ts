import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

const COMPRESSIBLE = /\.(html|js|css|json|svg|wasm|webmanifest)$/;
const QUICK_QUALITY = 2;

async function compressFile(path: string, quality: number): Promise<void> {
  const content = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

/** Writes `.br` and `.gz` beside each file, so that the server compresses nothing on request. */
export function precompress({ isQuick }: { isQuick: boolean }): Plugin {
  const quality = isQuick ? QUICK_QUALITY : constants.BROTLI_MAX_QUALITY;
  return {
    name: 'precompress',
    apply: 'build',
    closeBundle: {
      // After the service worker has been written.
      order: 'post',
      sequential: true,
      async handler(error) {
        if (error) return;
        const { root, build } = this.environment.config;
        const folder = resolve(root, build.outDir);
        const names = await readdir(folder, { recursive: true });
        const compressible = names.filter((name) => COMPRESSIBLE.test(name));
        await Promise.all(compressible.map((name) => compressFile(join(folder, name), quality)));
      },
    },
  };
}
