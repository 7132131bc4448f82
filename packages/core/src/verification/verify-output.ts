import {
  type CancellationSignal,
  type ErrorCode,
  type Files,
  getErrorCode,
  getErrorMessage,
  type ImageInfo,
  type Plan,
  type PropertyMismatch,
  type Services,
  throwIfCancelled,
  type VideoInfo,
} from '@pare/contracts';
import { hasSamePngSamples, probeSoundContent } from '@pare/formats';

import { inspectUri, openByteSource } from '../pipeline/inspect-uri';
import { checkImageFacts } from './check-image-facts';
import { checkVideoFacts } from './check-video-facts';
import { findPhotoFault, findVideoFault } from './sample-pictures';

type ReadServices = Pick<Services, 'files' | 'decoder'>;

interface VerificationRequest {
  plan: Plan;
  sourceUri: string;
  outputUri: string;
  signal?: CancellationSignal;
}

type Verification =
  | { status: 'verified'; outputInfo: VideoInfo | ImageInfo }
  | { status: 'rejected'; mismatches: PropertyMismatch[] };

/** These mean that the file is invalid. Any other error is rethrown. */
const UNREADABLE_FILE_CODES: ErrorCode[] = [
  'empty-file',
  'truncated-file',
  'corrupt-file',
  'decode-failed',
];

async function findPngFault(
  files: Files,
  { plan, sourceUri, outputUri, signal }: VerificationRequest,
  outputBytes: number,
): Promise<string | null> {
  const source = await files.read(sourceUri, 0, plan.source.bytes);
  const output = await files.read(outputUri, 0, outputBytes);
  const isIdentical = await hasSamePngSamples(source, output, { zlib: files, signal });
  return isIdentical ? null : 'The samples are not identical';
}

async function checkSound(
  files: Files,
  { plan, sourceUri, outputUri }: VerificationRequest,
  output: VideoInfo | ImageInfo,
): Promise<PropertyMismatch[]> {
  const isMuted =
    plan.type === 'video' &&
    output.type === 'video' &&
    (await probeSoundContent(await openByteSource(files, outputUri), output)) === 'silence' &&
    (await probeSoundContent(await openByteSource(files, sourceUri), plan.source)) === 'signal';
  return isMuted ? [{ property: 'sound', detail: 'The sound track holds only silence' }] : [];
}

async function checkPicture(
  { files, decoder }: ReadServices,
  request: VerificationRequest,
  output: VideoInfo | ImageInfo,
): Promise<PropertyMismatch[]> {
  const { plan, outputUri } = request;
  if (plan.type === 'photo' && plan.keepAlpha && !(await decoder.hasTransparentPixel(outputUri))) {
    return [{ property: 'transparency', detail: 'Every pixel of the output is opaque' }];
  }
  let fault: string | null;
  if (output.type === 'video') {
    fault = await findVideoFault(decoder, request, output);
  } else if (plan.type === 'png') {
    fault = await findPngFault(files, request, output.bytes);
  } else {
    fault = await findPhotoFault(decoder, request, output);
  }
  return fault === null ? [] : [{ property: 'picture', detail: fault }];
}

async function readAndCompare(
  services: ReadServices,
  request: VerificationRequest,
): Promise<Verification> {
  const { plan } = request;
  const outputInfo = await inspectUri(services.files, request.outputUri);
  let mismatches: PropertyMismatch[];
  if (plan.type === 'video' && outputInfo.type === 'video') {
    mismatches = checkVideoFacts(plan, outputInfo);
  } else if (plan.type !== 'video' && outputInfo.type === 'image') {
    mismatches = checkImageFacts(plan, outputInfo);
  } else {
    const detail = `Expected ${plan.type}, found ${outputInfo.type}`;
    return { status: 'rejected', mismatches: [{ property: 'format', detail }] };
  }
  if (mismatches.length === 0) {
    mismatches = await checkSound(services.files, request, outputInfo);
  }
  if (mismatches.length === 0) {
    throwIfCancelled(request.signal);
    mismatches = await checkPicture(services, request, outputInfo);
  }
  return mismatches.length > 0
    ? { status: 'rejected', mismatches }
    : { status: 'verified', outputInfo };
}

/** Reads the output and compares it with the plan: its header, its sound, then its picture. */
export async function verifyOutput(
  services: ReadServices,
  request: VerificationRequest,
): Promise<Verification> {
  try {
    return await readAndCompare(services, request);
  } catch (error) {
    // A decoder also fails when the app leaves the foreground, which is no fault of the output.
    throwIfCancelled(request.signal);
    if (!UNREADABLE_FILE_CODES.includes(getErrorCode(error))) {
      throw error;
    }
    return {
      status: 'rejected',
      mismatches: [{ property: 'picture', detail: getErrorMessage(error) }],
    };
  }
}
