import { createPadding, joinBytes, type Part, toInt16, toInt32, toInt8 } from './bytes';

export function buildElement(hexId: string, ...parts: Part[]) {
  const body = joinBytes(parts);
  return joinBytes(Buffer.from(hexId, 'hex'), toInt32(0x10000000 + body.length), body);
}

function buildUnsizedElement(hexId: string, ...parts: Part[]) {
  return joinBytes(Buffer.from(hexId, 'hex'), toInt8(0xff), parts);
}

/** VP9 at 161x121 and 25 frames per second, in clusters of one second. */
export function buildWebm({
  durationSec = 2,
  frameBytes = 4,
  isLive = false,
  videoElements = [] as Part,
} = {}) {
  const buildParent = isLive ? buildUnsizedElement : buildElement;
  const blocks = Array.from({ length: 25 }, (_, index) =>
    buildElement('a3', toInt8(0x81), toInt16(index * 40), toInt8(0), createPadding(frameBytes)),
  );
  const clusters = Array.from({ length: durationSec }, (_, index) =>
    buildParent('1f43b675', buildElement('e7', toInt32(index * 1000)), blocks),
  );
  const trackEntry = buildElement(
    'ae',
    buildElement('d7', toInt8(1)),
    buildElement('83', toInt8(1)),
    buildElement('86', 'V_VP9'),
    buildElement(
      'e0',
      buildElement('b0', toInt16(161)),
      buildElement('ba', toInt16(121)),
      videoElements,
    ),
  );
  return joinBytes(
    buildElement('1a45dfa3', buildElement('4282', 'webm')),
    buildParent('18538067', buildElement('1654ae6b', trackEntry), clusters),
  );
}
