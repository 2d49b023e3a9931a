import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { build } from 'esbuild';

/** Native code cannot be bundled, so this is the one package that the built server loads. */
const NATIVE_PACKAGE = '@node-rs/argon2';

const distDir = resolve(process.argv[2] ?? join(import.meta.dirname, '../../dist'));

async function bundleServer() {
  const outdir = join(distDir, 'server');
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: join(import.meta.dirname, '../..'),
    entryPoints: ['apps/server/src/main.ts'],
    outdir,
    bundle: true,
    // Each course of the bundled catalog stays a file of its own, read only by a new database.
    splitting: true,
    chunkNames: 'chunks/[name]-[hash]',
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: [NATIVE_PACKAGE],
    // CommonJS packages load Node's own modules with `require`, which an ES module lacks.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

/** The copy suits this system. On another, `npm install` in the folder fetches the right one. */
async function addNativePackage() {
  const packageDir = dirname(createRequire(import.meta.url).resolve(NATIVE_PACKAGE));
  const scopeDir = dirname(packageDir);
  for (const name of (await readdir(scopeDir)).filter((name) => name.startsWith('argon2'))) {
    const copy = join(distDir, 'node_modules/@node-rs', name);
    await cp(join(scopeDir, name), copy, { recursive: true });
  }
  const { version } = JSON.parse(await readFile(join(packageDir, 'package.json'), 'utf8'));
  const manifest = {
    private: true,
    type: 'module',
    scripts: { start: 'node server/main.js' },
    dependencies: { [NATIVE_PACKAGE]: version },
  };
  await writeFile(join(distDir, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

await bundleServer();
await addNativePackage();
console.log(`Built the server in ${distDir}`);
