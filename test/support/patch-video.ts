import { readFile, writeFile } from 'node:fs/promises';

/** Patches the first track's matrix, since FFmpeg's option for this differs between versions. */
export async function tagQuarterTurn(filePath: string) {
  const bytes = await readFile(filePath);
  const matrixOffset = bytes.indexOf('tkhd', bytes.lastIndexOf('moov')) + 44;
  [0, 1, 0, -1, 0].forEach((value, index) =>
    bytes.writeInt32BE(value * 0x10000, matrixOffset + index * 4),
  );
  await writeFile(filePath, bytes);
}

/** Inserts a `clap` box into the first track of an H.264 file whose movie box comes last. */
export async function tagCleanAperture(
  filePath: string,
  aperture: [width: number, height: number, offsetX: number, offsetY: number],
) {
  const box = Buffer.alloc(40);
  box.writeUInt32BE(box.length);
  box.write('clap', 4);
  aperture.forEach((numerator, index) => {
    box.writeInt32BE(numerator, 8 + index * 8);
    box.writeInt32BE(1, 12 + index * 8);
  });

  const bytes = await readFile(filePath);
  let typeOffset = bytes.lastIndexOf('moov');
  for (const parentType of ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd', 'avc1']) {
    typeOffset = bytes.indexOf(parentType, typeOffset);
    bytes.writeUInt32BE(bytes.readUInt32BE(typeOffset - 4) + box.length, typeOffset - 4);
  }
  const boxOffset = bytes.indexOf('avcC', typeOffset) - 4;
  await writeFile(
    filePath,
    Buffer.concat([bytes.subarray(0, boxOffset), box, bytes.subarray(boxOffset)]),
  );
}
