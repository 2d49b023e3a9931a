import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** The production build, in a folder of its own. `test` mode only compresses less hard. */
export async function buildSite(mode: 'test' | 'production') {
  const folder = await mkdtemp(join(tmpdir(), 'pace-site-'));
  const viteOptions = ['--outDir', folder, '--mode', mode, '--logLevel', 'error'];
  await promisify(execFile)('npm', ['run', 'build', '-w', '@pace/web', '--', ...viteOptions], {
    env: { ...process.env, NODE_ENV: 'production' },
  });
  return { folder, remove: () => rm(folder, { recursive: true }) };
}
