import {
  clampZoom,
  createPaneLayout,
  FIT_ZOOM,
  getPaneLeft,
  getPlacement,
  getSteppedScale,
  getVisibleRegion,
  getZoomTransform,
  panZoom,
  scaleZoom,
} from '../zoom-geometry';

const STAGE = { width: 400, height: 400 };
const PHOTO = { width: 4000, height: 3000 };
const CENTER = { x: 200, y: 200 };
const layout = createPaneLayout(STAGE, PHOTO, false, 2);

/** Where a point of the unzoomed pane is drawn. */
function transformPoint({ x, y }, zoom) {
  const [{ translateX }, { translateY }, { scale }] = getZoomTransform(zoom, layout);
  return {
    x: CENTER.x + (x - CENTER.x) * scale + translateX,
    y: CENTER.y + (y - CENTER.y) * scale + translateY,
  };
}

describe('createPaneLayout', () => {
  it('fits the picture inside the pane', () => {
    expect(layout.picture).toEqual({ width: 400, height: 300 });
  });

  it('maps one pixel of the original to one screen pixel at oneToOneScale', () => {
    expect(layout.picture.width * layout.oneToOneScale * layout.pixelRatio).toBe(PHOTO.width);
  });

  it('lets a panorama zoom past 8× to reach 1:1', () => {
    expect(createPaneLayout(STAGE, { width: 16000, height: 4000 }, false, 2).maxScale).toBe(20);
  });

  it('splits the stage into two panes side by side', () => {
    const splitLayout = createPaneLayout(STAGE, PHOTO, true, 2);

    expect(splitLayout.pane).toEqual({ width: 199, height: 400 });
    expect([100, 300].map((x) => getPaneLeft(x, splitLayout))).toEqual([0, 201]);
  });
});

describe('scaleZoom', () => {
  it('keeps the picture still under the fingers', () => {
    const focus = { x: 120, y: 250 };

    const zoom = scaleZoom(scaleZoom(FIT_ZOOM, 2, focus, layout), 3, focus, layout);

    expect(transformPoint(focus, zoom)).toEqual({ x: expect.closeTo(120), y: expect.closeTo(250) });
  });

  it('stops at 8× without sliding the picture', () => {
    const focus = { x: 100, y: 200 };
    const zoom = scaleZoom(FIT_ZOOM, 100, focus, layout);

    expect(scaleZoom(zoom, 2, focus, layout)).toEqual({ ...zoom, scale: 8 });
  });

  it('returns to the fitted picture when pinched below 1×', () => {
    expect(scaleZoom({ scale: 4, centerX: 0.2, centerY: 0.8 }, 0.1, CENTER, layout)).toEqual(
      FIT_ZOOM,
    );
  });
});

describe('panZoom', () => {
  it("stops with the picture's corner at the pane's corner", () => {
    const zoom = panZoom({ ...FIT_ZOOM, scale: 4 }, { x: 5000, y: 5000 }, layout);

    expect(transformPoint({ x: 0, y: 50 }, zoom)).toEqual({
      x: expect.closeTo(0),
      y: expect.closeTo(0),
    });
  });

  it('keeps the picture centred on an axis where it does not fill the pane', () => {
    expect(panZoom({ ...FIT_ZOOM, scale: 1.2 }, { x: 0, y: 80 }, layout).centerY).toBe(0.5);
  });
});

describe('clampZoom', () => {
  it('keeps the same point in the middle after a rotation', () => {
    const zoom = { scale: 4, centerX: 0.3, centerY: 0.7 };

    expect(clampZoom(zoom, createPaneLayout({ width: 600, height: 300 }, PHOTO, false, 2))).toEqual(
      zoom,
    );
  });
});

describe('getSteppedScale', () => {
  it.each([
    [1, 1, 2],
    [2.7, 1, 4],
    [2.7, -1, 2],
    [8, -1, 4],
  ])('steps from %d in direction %d to %d', (scale, direction, expectedScale) => {
    expect(getSteppedScale(scale, direction)).toBe(expectedScale);
  });
});

describe('getVisibleRegion', () => {
  it("is the whole file at the screen's resolution when fitted", () => {
    expect(getVisibleRegion(FIT_ZOOM, layout, PHOTO)).toEqual({
      region: { x: 0, y: 0, ...PHOTO },
      maxSize: { width: 800, height: 600 },
    });
  });

  it('asks for every pixel of the region at 8×', () => {
    const { region, maxSize } = getVisibleRegion({ ...FIT_ZOOM, scale: 8 }, layout, PHOTO);

    expect(region).toMatchObject({ x: 1750, width: 500 });
    expect(maxSize.width).toBeGreaterThanOrEqual(region.width);
  });

  it('covers the same part of a smaller copy', () => {
    const { region } = getVisibleRegion({ ...FIT_ZOOM, scale: 8 }, layout, {
      width: 2000,
      height: 1500,
    });

    expect(region).toMatchObject({ x: 875, width: 250 });
  });

  it('stays inside the file at its last corner', () => {
    const { region } = getVisibleRegion({ scale: 7.3, centerX: 1, centerY: 1 }, layout, PHOTO);

    expect({ width: region.x + region.width, height: region.y + region.height }).toEqual(PHOTO);
  });
});

describe('getPlacement', () => {
  it('lays a still out at its own pixel size and scales it onto its part of the picture', () => {
    const region = { x: 0, y: 0, width: 1000, height: 750 };

    expect(getPlacement({ width: 800, height: 600 }, region, PHOTO, layout)).toEqual({
      width: 400,
      height: 300,
      transform: [{ translateX: -150 }, { translateY: -62.5 }, { scaleX: 0.25 }, { scaleY: 0.25 }],
    });
  });
});
