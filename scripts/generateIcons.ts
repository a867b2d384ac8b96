// Writes the launcher icons, the notification icon and the launch logo of both native projects.

import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { darkColors, lightColors } from '@theme/colors';
import { renderOpaquePng, renderPng } from './icons/png';
import { createRingSvg, createRingVectorDrawable } from './icons/ring';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/Sennight/Images.xcassets';

const ICON_FOREGROUND = lightColors.background;
const ICON_BACKGROUND = lightColors.primary;
const LAUNCH_RING_DIAMETER = 112;
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

function writeProjectFile(relativePath: string, content: string | Buffer): void {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  console.log(relativePath);
}

function writeAndroidDrawables(): void {
  const drawables = {
    // A launcher shows the central 72 dp of an adaptive icon.
    ic_launcher_foreground: createRingVectorDrawable(
      { canvasSize: 108, ringDiameter: 46 },
      ICON_FOREGROUND,
    ),
    ic_notification: createRingVectorDrawable({ canvasSize: 24, ringDiameter: 22 }, '#FFFFFF'),
    // Android 12 and later scale the splash screen icon to 288 dp.
    launch_logo: createRingVectorDrawable(
      { canvasSize: 288, ringDiameter: LAUNCH_RING_DIAMETER },
      '@color/app_primary',
    ),
  };
  for (const [name, xml] of Object.entries(drawables)) {
    writeProjectFile(`${ANDROID_RESOURCES}/drawable/${name}.xml`, xml);
  }
}

/** Android 7 has no adaptive icons. */
function writeAndroidLegacyIcons(): void {
  const layout = { canvasSize: 48, ringDiameter: 28 };
  const cornerRadii = { ic_launcher: 9, ic_launcher_round: 22 };
  for (const [name, cornerRadius] of Object.entries(cornerRadii)) {
    const background = `<rect x="2" y="2" width="44" height="44" rx="${cornerRadius}" fill="${ICON_BACKGROUND}"/>`;
    const svg = createRingSvg(layout, ICON_FOREGROUND, background);
    for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
      writeProjectFile(
        `${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`,
        renderPng(svg, layout.canvasSize * scale),
      );
    }
  }
}

function writeIosAppIcon(): void {
  const layout = { canvasSize: 1024, ringDiameter: 680 };
  const background = `<rect width="100%" height="100%" fill="${ICON_BACKGROUND}"/>`;
  writeProjectFile(
    `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    renderOpaquePng(createRingSvg(layout, ICON_FOREGROUND, background), layout.canvasSize),
  );
}

function writeIosLaunchLogos(): void {
  const layout = { canvasSize: 120, ringDiameter: LAUNCH_RING_DIAMETER };
  const ringColors = { LaunchLogoLight: lightColors.primary, LaunchLogoDark: darkColors.primary };
  for (const [name, color] of Object.entries(ringColors)) {
    for (const scale of [2, 3]) {
      writeProjectFile(
        `${IOS_ASSET_CATALOG}/LaunchLogo.imageset/${name}@${scale}x.png`,
        renderPng(createRingSvg(layout, color), layout.canvasSize * scale),
      );
    }
  }
}

writeAndroidDrawables();
writeAndroidLegacyIcons();
writeIosAppIcon();
writeIosLaunchLogos();
