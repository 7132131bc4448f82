import { describe, expect, it, vi } from 'vitest';
import { createServices } from '../../apps/mobile/src/services/create-services';
import { expectRejection, openAsset, recordEvents } from '../contract/harness';
import { createFakeLibraries, createFakePhone, type FakePhone, PLATFORMS } from './fakes';
import { PhoneState } from './fakes/phone-state';

const NOTIFICATION = { title: 'Finished', body: '3 copies', channelName: 'Queues' };

const createIosLibraries = () => createFakeLibraries(new PhoneState({ os: 'ios' }));

describe.each(PLATFORMS)('on %s', (os) => {
  it.each<[string, (phone: FakePhone) => Promise<unknown>]>([
    ['access', ({ library }) => library.requestAccess()],
    ['deletion', ({ library, gallery }) => library.requestDeletion([gallery.addAsset()])],
    ['notification', ({ device }) => device.requestNotificationPermission()],
    ['share', ({ device }) => device.shareFile('file:///app/work/run-1.mp4')],
  ])('the %s prompt is not the background', async (_name, showPrompt) => {
    const phone = createFakePhone(os);
    const statuses = recordEvents(phone.device);
    await showPrompt(phone);
    expect(statuses).toEqual([]);
  });

  it('leaving the app while a prompt is open is the background', async () => {
    const { library, libraries, gallery, device, state } = createFakePhone(os);
    libraries.media.library.trashAssets = () => state.showPrompt(() => new Promise(() => {}));
    void library.requestDeletion([gallery.addAsset()]);
    state.setForeground(false);
    expect((await device.getStatus()).isForeground).toBe(false);
  });

  it('a launch without a screen is the background', async () => {
    const { libraries, state } = createFakePhone(os);
    state.setForeground(false);
    expect((await createServices(libraries).device.getStatus()).isForeground).toBe(false);
  });
});

describe('the network', () => {
  it("is observed only after netinfo's reachability probe is switched off", () => {
    const libraries = createIosLibraries();
    const configure = vi.spyOn(libraries.netInfo, 'configure');
    const addEventListener = vi.spyOn(libraries.netInfo, 'addEventListener');
    createServices(libraries);
    expect(configure).toHaveBeenCalledBefore(addEventListener);
    expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  it('is read again on a return to the foreground', async () => {
    const { device, state } = createFakePhone('ios');
    const statuses = recordEvents(device);
    state.system.device.status = { isOnline: false, isForeground: true };
    state.appStateChanges.emit('active');
    await expect.poll(() => statuses).toEqual([{ isOnline: false, isForeground: true }]);
  });
});

describe('the free space', () => {
  it('includes what iOS can purge', async () => {
    const { device, libraries } = createFakePhone('ios');
    libraries.deviceInfo.getFreeDiskStorage = async (type) => (type === 'important' ? 9000 : 10);
    expect(await device.getFreeBytes()).toBe(9000);
  });

  it.each([-1, 0])('comes from react-native-fs when device-info fails with %i', async (value) => {
    const { device, libraries, state } = createFakePhone('android');
    libraries.deviceInfo.getFreeDiskStorage = async () => value;
    expect(await device.getFreeBytes()).toBe(state.system.disk.freeBytes);
  });

  it('is null when both fail', async () => {
    const { device, libraries } = createFakePhone('android');
    libraries.deviceInfo.getFreeDiskStorage = async () => -1;
    vi.spyOn(libraries.fileSystem, 'getFSInfo').mockRejectedValue(new Error('statvfs failed'));
    expect(await device.getFreeBytes()).toBeNull();
  });
});

describe('notifications', () => {
  it('are prompted for once, although Android would allow a second prompt', async () => {
    const { device, libraries } = createFakePhone('android');
    const requestPermission = vi.spyOn(libraries.notifee, 'requestPermission');
    await device.requestNotificationPermission();
    await createServices(libraries).device.requestNotificationPermission();
    expect(requestPermission).toHaveBeenCalledOnce();
  });

  it.each([true, false])('are shown only with permission: %j', async (hasPermission) => {
    const { device, state } = createFakePhone('android');
    state.system.device.hasNotificationPermission = hasPermission;
    await device.showNotification(NOTIFICATION);
    expect(state.system.device.notifications).toEqual(hasPermission ? [NOTIFICATION] : []);
  });
});

describe('sharing', () => {
  async function shareWorkFile(...fileNames: string[]) {
    const phone = createFakePhone('android');
    await phone.files.write('run-1.mp4', Uint8Array.of(1));
    const uri = await phone.files.resolveUri('run-1.mp4');
    for (const fileName of fileNames) await phone.device.shareFile(uri, fileName);
    return phone;
  }

  it('passes a work file under the given name', async () => {
    const { state } = await shareWorkFile('Trip #1.mp4');
    expect(state.system.device.sharedUris).toEqual(['file:///app/caches/share/Trip%20%231.mp4']);
  });

  it('leaves that work file in place', async () => {
    const { files } = await shareWorkFile('Trip.mp4');
    expect(await files.listWorkPaths()).toEqual(['run-1.mp4']);
  });

  it('keeps only the latest renamed file', async () => {
    const { state } = await shareWorkFile('First.mp4', 'Trip #2.mp4');
    expect([...state.cachedFiles.keys()]).toEqual(['/app/caches/share/Trip #2.mp4']);
  });

  it('removes the renamed file at the next launch', async () => {
    const { state, libraries } = await shareWorkFile('Trip.mp4');
    createServices(libraries);
    await expect.poll(() => state.cachedFiles.size).toBe(0);
  });

  it('refuses a name that leaves its directory', async () => {
    await expectRejection(shareWorkFile('../Trip.mp4'), 'unexpected');
  });

  it('passes a file URI, because react-native-share cannot read a content URI', async () => {
    const { device, library, gallery, state } = createFakePhone('android');
    await device.shareFile((await openAsset(library, gallery.addAsset({ id: '7' }))).uri);
    expect(state.system.device.sharedUris).toEqual(['file:///storage/Trip%20%231%20100%25/7']);
  });
});

describe('the store', () => {
  it('recovers from a checksum error instead of discarding the ledger', async () => {
    const libraries = createIosLibraries();
    const createMMKV = vi.spyOn(libraries, 'createMMKV');
    await createServices(libraries).store.get('key');
    expect(createMMKV.mock.calls).toMatchObject([[{ recoveryStrategy: 'recover-on-error' }]]);
  });

  it('is in a directory that is excluded from backups', async () => {
    const libraries = createIosLibraries();
    const createMMKV = vi.spyOn(libraries, 'createMMKV');
    const mkdir = vi.spyOn(libraries.fileSystem, 'mkdir');
    await createServices(libraries).store.get('key');
    const { path } = createMMKV.mock.calls[0][0];
    expect(mkdir).toHaveBeenCalledWith(path, { NSURLIsExcludedFromBackupKey: true });
  });

  it('opens on a later call after a failure', async () => {
    const { store, libraries } = createFakePhone('ios');
    vi.spyOn(libraries.fileSystem, 'mkdir').mockRejectedValueOnce(new Error('ENOSPC'));
    await expectRejection(store.get('key'), 'unexpected');
    expect(await store.get('key')).toBeNull();
  });
});

describe('removing a work file', () => {
  it('rejects when the file stays', async () => {
    const { files, libraries } = createFakePhone('ios');
    await files.write('output', Uint8Array.of(1));
    vi.spyOn(libraries.fileSystem, 'unlink').mockRejectedValue(new Error('EPERM'));
    await expectRejection(files.remove('output'), 'unexpected');
  });
});
