import type { AudioTrackInfo } from '@pare/contracts';

interface AudioCandidate {
  info: AudioTrackInfo;
  isEnabled: boolean;
}

/** Puts the track to keep first. iPhones pair spatial audio with an AAC track that plays anywhere. */
export function orderAudioTracks(candidates: AudioCandidate[]): AudioTrackInfo[] {
  const isCommonCodec = ({ info }: AudioCandidate): boolean =>
    info.codec !== 'apac' && info.codec !== 'other';
  return [...candidates]
    .sort(
      (left, right) =>
        Number(isCommonCodec(right)) - Number(isCommonCodec(left)) ||
        Number(right.isEnabled) - Number(left.isEnabled) ||
        left.info.trackIndex - right.info.trackIndex,
    )
    .map(({ info }) => info);
}

/** The track that players show: the first enabled one that is more than a cover picture. */
export function selectMainVideoTrack<Track extends { isEnabled: boolean }>(
  tracks: Track[],
  getFrameCount: (track: Track) => number,
): Track | undefined {
  const movingTracks = tracks.filter((track) => getFrameCount(track) > 1);
  return movingTracks.find(({ isEnabled }) => isEnabled) ?? movingTracks[0] ?? tracks[0];
}
