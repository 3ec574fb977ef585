/** Builds both release bundles into .local/bundles/, checks them and compiles them with hermesc. */

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_JAVASCRIPT_BYTES = 5_000_000;
/** These bundles are only checked, so they need no real server. */
const DEFAULT_API_URL = 'https://api.example.com';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const rootDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(rootDirectory, '.local', 'bundles');

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=true',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${bundlePath}.assets`,
    ],
    {
      cwd: rootDirectory,
      env: { FIXLANE_API_URL: DEFAULT_API_URL, ...process.env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function findDevSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources
    .map(source => path.relative(rootDirectory, source))
    .filter(source => source.startsWith(`dev${path.sep}`));
}

function compileBytecode(bundlePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermesc has no build for ${process.platform}.`);
  }
  execFileSync(
    path.join(
      rootDirectory,
      'node_modules/hermes-compiler/hermesc',
      hermescPath,
    ),
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

mkdirSync(outputDirectory, { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  buildBundle(platform, bundlePath);

  const devSources = findDevSources(`${bundlePath}.map`);
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}.`);
  }
  const byteCount = statSync(bundlePath).size;
  const size = formatMegabytes(byteCount);
  if (byteCount > MAX_JAVASCRIPT_BYTES) {
    const limit = formatMegabytes(MAX_JAVASCRIPT_BYTES);
    throw new Error(
      `The ${platform} bundle is ${size}; the limit is ${limit}.`,
    );
  }

  compileBytecode(bundlePath);
  const bytecodeSize = formatMegabytes(statSync(`${bundlePath}.hbc`).size);
  console.log(
    `${platform}: ${size} of JavaScript, ${bytecodeSize} of bytecode`,
  );
}
