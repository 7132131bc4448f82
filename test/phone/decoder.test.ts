import { describe, expect, it } from 'vitest';
import { createServices } from '../../apps/mobile/src/services/create-services';
import { openAsset } from '../contract/harness';
import { createFakePhone } from './fakes';

async function setUpStill() {
  const phone = createFakePhone('android');
  const { uri } = await openAsset(phone.library, phone.gallery.addAsset({ kind: 'photo' }));
  const request = { uri, timeSec: null, region: null, maxSize: { width: 100, height: 100 } };
  return { ...phone, request, still: await phone.decoder.renderStill(request) };
}

describe('the file of a still', () => {
  it('is removed on release', async () => {
    const { decoder, state, still } = await setUpStill();
    await decoder.release(still.uri);
    expect(state.cachedFiles.size).toBe(0);
  });

  it('has a URI of its own, because Image caches by URI', async () => {
    const { decoder, request, still } = await setUpStill();
    expect((await decoder.renderStill(request)).uri).not.toBe(still.uri);
  });

  it('is removed in the next launch if it was never released', async () => {
    const { decoder, libraries, state, request } = await setUpStill();
    await decoder.renderStill(request);
    await createServices(libraries).decoder.renderStill(request);
    expect(state.cachedFiles.size).toBe(1);
  });
});
