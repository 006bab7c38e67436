import sharp from 'sharp';
import { drawSheet } from '../motifs/landscape';
import {
  BRAND_COLOR,
  drawAvatar,
  drawMascot,
  ICON_VIEW_BOX,
} from '../motifs/mascot';
import {
  applyClip,
  applyTransform,
  buildRect,
  drawStitches,
  type Markup,
} from '../toolkit';
import { getProjectPath, writeOutputFile } from './output';
import type { RenderPng } from './rasterizer';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/Bobbin/Images.xcassets';
const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_DP = 48;
const ADAPTIVE_ICON_DP = 108;

function drawSquareIcon(): Markup {
  return [
    drawSheet(ICON_VIEW_BOX, BRAND_COLOR),
    drawStitches(buildRect(22, 22, 468, 468, 96), '#CFE7FF', 1.9),
    applyTransform(
      { x: 226, y: 258, rotation: -9, scale: 0.96 },
      drawMascot('happy'),
    ),
  ];
}

async function writePng(
  relativePath: string,
  png: Buffer,
  pixelWidth: number,
): Promise<void> {
  const data = await sharp(png)
    .resize(pixelWidth)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toBuffer();
  await writeOutputFile(getProjectPath(relativePath), data);
}

/** Writes the launcher icons and the launch screen's bitmap into the native projects. */
export async function bakeIcons(renderPng: RenderPng): Promise<void> {
  const renderIcon = (content: Markup): Promise<Buffer> =>
    renderPng(content, ICON_VIEW_BOX, 2);
  const squareIcon = drawSquareIcon();
  const mascot = drawMascot('happy');

  // The App Store rejects an icon that has an alpha channel.
  const opaqueIcon = await sharp(await renderIcon(squareIcon))
    .removeAlpha()
    .toBuffer();
  await writePng(
    `${IOS_ASSET_CATALOG}/AppIcon.appiconset/icon-1024.png`,
    opaqueIcon,
    1024,
  );
  const launchMascot = await renderIcon(
    applyTransform({ x: 222, y: 256, rotation: -8 }, mascot),
  );
  await writePng(
    `${IOS_ASSET_CATALOG}/LaunchMascot.imageset/mascot.png`,
    launchMascot,
    480,
  );

  const androidIcons = [
    {
      name: 'ic_launcher',
      sizeDp: LEGACY_ICON_DP,
      content: applyClip(buildRect(0, 0, 512, 512, 116), squareIcon),
    },
    {
      name: 'ic_launcher_round',
      sizeDp: LEGACY_ICON_DP,
      content: drawAvatar(),
    },
    // Launchers may mask everything outside the central circle of 66 dp.
    {
      name: 'ic_launcher_foreground',
      sizeDp: ADAPTIVE_ICON_DP,
      content: applyTransform(
        { x: 240, y: 256, rotation: -9, scale: 0.6 },
        mascot,
      ),
    },
  ];
  for (const { name, sizeDp, content } of androidIcons) {
    const png = await renderIcon(content);
    for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
      await writePng(
        `${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`,
        png,
        sizeDp * pixelsPerDp,
      );
    }
  }
}
