import type { PixelRect, PixelSize } from '@pare/contracts';
import { clamp } from '../../utils/clamp';

const MAX_SCALE = 8;
const SPLIT_GAP = 2;

/** In points. */
export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/**
 * `centerX` and `centerY` name the point in the middle of the pane, as fractions of the picture.
 * So one value fits files of different sizes, and survives a rotation or a change of mode.
 */
export type Zoom = { scale: number; centerX: number; centerY: number };

export const FIT_ZOOM: Zoom = { scale: 1, centerX: 0.5, centerY: 0.5 };

export interface PaneLayout {
  /** The area that shows one side. */
  pane: Size;
  /** The picture at scale 1. */
  picture: Size;
  /** 0 unless the panes are side by side. */
  copyPaneLeft: number;
  pixelRatio: number;
  /** The scale at which a pixel of the original covers one pixel of the screen. */
  oneToOneScale: number;
  maxScale: number;
}

export function createPaneLayout(
  stage: Size,
  originalSize: PixelSize,
  isSplit: boolean,
  pixelRatio: number,
): PaneLayout {
  const paneWidth = isSplit ? Math.floor((stage.width - SPLIT_GAP) / 2) : stage.width;
  const pointsPerPixel = Math.min(
    paneWidth / originalSize.width,
    stage.height / originalSize.height,
  );
  const oneToOneScale = 1 / (pointsPerPixel * pixelRatio);
  return {
    pane: { width: paneWidth, height: stage.height },
    picture: {
      width: originalSize.width * pointsPerPixel,
      height: originalSize.height * pointsPerPixel,
    },
    copyPaneLeft: isSplit ? paneWidth + SPLIT_GAP : 0,
    pixelRatio,
    oneToOneScale,
    // A panorama needs more than `MAX_SCALE` to show its pixels.
    maxScale: Math.max(MAX_SCALE, oneToOneScale),
  };
}

/** The left edge of the pane under `stageX`. */
export function getPaneLeft(stageX: number, { copyPaneLeft }: PaneLayout): number {
  'worklet';
  return stageX >= copyPaneLeft ? copyPaneLeft : 0;
}

function clampCenter(center: number, paneLength: number, pictureLength: number): number {
  'worklet';
  const margin = Math.min(0.5, paneLength / pictureLength / 2);
  return clamp(center, margin, 1 - margin);
}

/** Keeps the picture's edges outside the pane, and centres it on an axis where it is smaller. */
export function clampZoom(zoom: Zoom, { pane, picture, maxScale }: PaneLayout): Zoom {
  'worklet';
  const scale = clamp(zoom.scale, 1, maxScale);
  return {
    scale,
    centerX: clampCenter(zoom.centerX, pane.width, picture.width * scale),
    centerY: clampCenter(zoom.centerY, pane.height, picture.height * scale),
  };
}

/** Multiplies the scale by `factor`, keeping the picture still under `focus`, a point of the pane. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, layout: PaneLayout): Zoom {
  'worklet';
  const { pane, picture, maxScale } = layout;
  const current = clampZoom(zoom, layout);
  const scale = clamp(current.scale * factor, 1, maxScale);
  const shift = 1 / current.scale - 1 / scale;
  const centerX = current.centerX + ((focus.x - pane.width / 2) / picture.width) * shift;
  const centerY = current.centerY + ((focus.y - pane.height / 2) / picture.height) * shift;
  return clampZoom({ scale, centerX, centerY }, layout);
}

export function panZoom(zoom: Zoom, offset: Point, layout: PaneLayout): Zoom {
  'worklet';
  const current = clampZoom(zoom, layout);
  const centerX = current.centerX - offset.x / (layout.picture.width * current.scale);
  const centerY = current.centerY - offset.y / (layout.picture.height * current.scale);
  return clampZoom({ scale: current.scale, centerX, centerY }, layout);
}

/** The next power of two above or below `scale`. */
export function getSteppedScale(scale: number, direction: 1 | -1): number {
  const exponent = Math.log2(scale);
  return 2 ** (direction === 1 ? Math.floor(exponent) + 1 : Math.ceil(exponent) - 1);
}

type ZoomTransform = [{ translateX: number }, { translateY: number }, { scale: number }];

/** For a view that fills the pane and has the fitted picture in its middle. */
export function getZoomTransform(zoom: Zoom, layout: PaneLayout): ZoomTransform {
  'worklet';
  const { scale, centerX, centerY } = clampZoom(zoom, layout);
  return [
    { translateX: (0.5 - centerX) * layout.picture.width * scale },
    { translateY: (0.5 - centerY) * layout.picture.height * scale },
    { scale },
  ];
}

function getVisibleSpan(
  center: number,
  visibleFraction: number,
  pixelCount: number,
): [start: number, length: number] {
  const start = Math.max(0, Math.floor((center - visibleFraction / 2) * pixelCount));
  const end = Math.min(pixelCount, Math.ceil((center + visibleFraction / 2) * pixelCount));
  return [start, end - start];
}

/** The pixels of a file that the pane shows, and how many screen pixels they cover. */
export function getVisibleRegion(
  zoom: Zoom,
  layout: PaneLayout,
  fileSize: PixelSize,
): { region: PixelRect; maxSize: PixelSize } {
  const { pane, picture, pixelRatio } = layout;
  const { scale, centerX, centerY } = clampZoom(zoom, layout);
  const zoomedWidth = picture.width * scale;
  const zoomedHeight = picture.height * scale;
  const [x, width] = getVisibleSpan(centerX, pane.width / zoomedWidth, fileSize.width);
  const [y, height] = getVisibleSpan(centerY, pane.height / zoomedHeight, fileSize.height);
  return {
    region: { x, y, width, height },
    maxSize: {
      width: Math.ceil((width / fileSize.width) * zoomedWidth * pixelRatio),
      height: Math.ceil((height / fileSize.height) * zoomedHeight * pixelRatio),
    },
  };
}

export interface Placement extends Size {
  transform: [
    { translateX: number },
    { translateY: number },
    { scaleX: number },
    { scaleY: number },
  ];
}

/**
 * The style of a view at the pane's origin that shows `region` of a file as `bitmapSize` pixels.
 * `Image` decodes at its layout size and layout rounds to whole pixels, so the view is laid out at
 * the bitmap's own size and moved onto the fitted picture by a transform.
 */
export function getPlacement(
  bitmapSize: PixelSize,
  region: PixelRect | null,
  fileSize: PixelSize,
  { pane, picture, pixelRatio }: PaneLayout,
): Placement {
  const rect = region ?? { x: 0, y: 0, ...fileSize };
  const width = bitmapSize.width / pixelRatio;
  const height = bitmapSize.height / pixelRatio;
  const offsetX = ((rect.x + rect.width / 2) / fileSize.width - 0.5) * picture.width;
  const offsetY = ((rect.y + rect.height / 2) / fileSize.height - 0.5) * picture.height;
  return {
    width,
    height,
    transform: [
      { translateX: (pane.width - width) / 2 + offsetX },
      { translateY: (pane.height - height) / 2 + offsetY },
      { scaleX: ((rect.width / fileSize.width) * picture.width) / width },
      { scaleY: ((rect.height / fileSize.height) * picture.height) / height },
    ],
  };
}
