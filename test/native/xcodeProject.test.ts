// Gradle packages whole asset directories, but Xcode needs an entry for each file.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function listAssetFileNames(directoryName: string, extension: string): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, 'src/assets', directoryName)).filter((fileName) =>
    fileName.endsWith(extension),
  );
}

function readIosFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, 'ios', relativePath), 'utf8');
}

const fontFileNames = listAssetFileNames('fonts', '.ttf');
const soundFileNames = listAssetFileNames('sounds', '.wav');

test.each([...fontFileNames, ...soundFileNames])('the Resources phase copies %s', (fileName) => {
  expect(readIosFile('Sennight.xcodeproj/project.pbxproj')).toContain(
    `/* ${fileName} in Resources */,`,
  );
});

test.each(fontFileNames)('Info.plist lists %s', (fileName) => {
  expect(readIosFile('Sennight/Info.plist')).toContain(`<string>${fileName}</string>`);
});
