// Builds each platform's release bundle as Hermes bytecode and enforces the size limit.

import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const BYTE_COUNT_LIMIT = 3_800_000;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** The flags of a release build in both native projects. */
const HERMESC_FLAGS = ['-w', '-emit-binary', '-O', '-output-source-map'];

function getPackageDirectory(packageName: string): string {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

function getHermescPath(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermes-compiler has no binary for process.platform "${process.platform}".`);
  }
  return path.join(getPackageDirectory('hermes-compiler'), 'hermesc', relativePath);
}

function runCommand(executablePath: string, commandArguments: string[]): void {
  execFileSync(executablePath, commandArguments, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

/** Returns the path of the bytecode file. */
function buildBytecode(platform: 'android' | 'ios'): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  runCommand(getHermescPath(), [...HERMESC_FLAGS, `-out=${bytecodePath}`, bundlePath]);
  return bytecodePath;
}

function formatByteCount(byteCount: number): string {
  return `${byteCount.toLocaleString('en')} bytes`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const bytecodePath of [buildBytecode('android'), buildBytecode('ios')]) {
  const relativePath = path.relative(PROJECT_DIRECTORY, bytecodePath);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${relativePath}: ${formatByteCount(byteCount)}`);
  if (byteCount >= BYTE_COUNT_LIMIT) {
    console.error(`${relativePath} must be smaller than ${formatByteCount(BYTE_COUNT_LIMIT)}.`);
    process.exitCode = 1;
  }
}
