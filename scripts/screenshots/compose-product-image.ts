import sharp from 'sharp';

const GAP = 30;
const CORNER_RADIUS = 48;
const BACKGROUND = '#DDE4EF';

/** Puts equally sized screenshots side by side, with a phone's rounded corners. */
export async function composeProductImage(
  screenshotPaths: string[],
  outputPath: string,
): Promise<void> {
  const { width, height } = await sharp(screenshotPaths[0]).metadata();
  const cornerMask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`,
  );
  const screens = await Promise.all(
    screenshotPaths.map(async (screenshotPath, index) => ({
      input: await sharp(screenshotPath)
        .ensureAlpha()
        .composite([{ input: cornerMask, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + index * (width + GAP),
      top: GAP,
    })),
  );
  const size = { width: GAP + screens.length * (width + GAP), height: height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: BACKGROUND } })
    .composite(screens)
    .webp({ quality: 88 })
    .toFile(outputPath);
}
