import {
  type BytePart,
  createPadding,
  encodeInt16,
  encodeInt32,
  encodeInt8,
  joinBytes,
} from './bytes';

export function buildElement(hexId: string, ...parts: BytePart[]) {
  const body = joinBytes(parts);
  return joinBytes(Buffer.from(hexId, 'hex'), encodeInt32(0x10000000 + body.length), body);
}

function buildUnsizedElement(hexId: string, ...parts: BytePart[]) {
  return joinBytes(Buffer.from(hexId, 'hex'), encodeInt8(0xff), parts);
}

/** VP9 at 161x121 and 25 frames per second, in clusters of one second. */
export function buildWebm({
  durationSec = 2,
  frameBytes = 4,
  isLive = false,
  videoElements = [] as BytePart,
} = {}) {
  const buildParent = isLive ? buildUnsizedElement : buildElement;
  const blocks = Array.from({ length: 25 }, (_, index) =>
    buildElement(
      'a3',
      encodeInt8(0x81),
      encodeInt16(index * 40),
      encodeInt8(0),
      createPadding(frameBytes),
    ),
  );
  const clusters = Array.from({ length: durationSec }, (_, index) =>
    buildParent('1f43b675', buildElement('e7', encodeInt32(index * 1000)), blocks),
  );
  const trackEntry = buildElement(
    'ae',
    buildElement('d7', encodeInt8(1)),
    buildElement('83', encodeInt8(1)),
    buildElement('86', 'V_VP9'),
    buildElement(
      'e0',
      buildElement('b0', encodeInt16(161)),
      buildElement('ba', encodeInt16(121)),
      videoElements,
    ),
  );
  return joinBytes(
    buildElement('1a45dfa3', buildElement('4282', 'webm')),
    buildParent('18538067', buildElement('1654ae6b', trackEntry), clusters),
  );
}
