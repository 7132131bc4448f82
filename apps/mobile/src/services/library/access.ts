import {
  type Emitter,
  hasLibraryAccess,
  type LibraryAccess,
  type LibraryEvent,
  type MediaLibrary,
} from '@pare/contracts';
import { memoizeLoad } from '@pare/core';
import type { Permission } from 'react-native';
import type { ServiceContext } from '../service-context';

const LIBRARY_PROMPT_KEY = 'library';
const ANDROID_13 = 33;
const ANDROID_14 = 34;

/** Without it, Android removes the location from every file that the app reads. */
export const LOCATION_PERMISSION = 'android.permission.ACCESS_MEDIA_LOCATION';

type AccessMethods = Pick<MediaLibrary, 'getAccess' | 'requestAccess' | 'manageLimitedSelection'>;

function listAndroidPermissions(apiLevel: number): Permission[] {
  const permissions: Permission[] =
    apiLevel >= ANDROID_13
      ? ['android.permission.READ_MEDIA_IMAGES', 'android.permission.READ_MEDIA_VIDEO']
      : ['android.permission.READ_EXTERNAL_STORAGE'];
  if (apiLevel >= ANDROID_14)
    permissions.push('android.permission.READ_MEDIA_VISUAL_USER_SELECTED');
  return [...permissions, LOCATION_PERMISSION];
}

export function createAccessMethods(
  context: ServiceContext,
  events: Emitter<LibraryEvent>,
): AccessMethods {
  const { platform, media, foreground, promptHistory, iosPermissions } = context;
  const emitAssetsChanged = (): void => events.emit({ type: 'assets-changed' });
  const observeChanges = memoizeLoad(() => media.library.observeChanges(emitAssetsChanged));
  let knownAccess: LibraryAccess = 'undetermined';

  async function readAccess(): Promise<LibraryAccess> {
    const access = await media.library.getAccess();
    if (platform.os === 'ios' || access !== 'denied') return access;
    return (await promptHistory.get(LIBRARY_PROMPT_KEY)) ? 'denied' : 'undetermined';
  }

  async function refreshAccess(): Promise<LibraryAccess> {
    const access = await readAccess();
    // On iOS, observing without access would show the permission prompt.
    if (hasLibraryAccess(access)) await observeChanges();
    if (access !== knownAccess) {
      knownAccess = access;
      events.emit({ type: 'access-changed', access });
    }
    return access;
  }

  /** Android reports neither a new permission nor a new limited selection. */
  async function refreshSelection(): Promise<void> {
    if ((await refreshAccess()) === 'limited') emitAssetsChanged();
  }

  async function showAccessPrompt(): Promise<void> {
    if (platform.os === 'ios') {
      await iosPermissions.iosRequestReadWriteGalleryPermission();
      return;
    }
    const permissions = listAndroidPermissions(platform.apiLevel);
    await context.androidPermissions.requestMultiple(permissions);
    await promptHistory.set(LIBRARY_PROMPT_KEY, true);
  }

  foreground.subscribe(() => {
    // Every library call checks access too, and reports a failure to its caller.
    if (foreground.isForeground()) refreshSelection().catch(() => {});
  });

  return {
    getAccess: refreshAccess,
    async requestAccess() {
      await showAccessPrompt();
      return refreshAccess();
    },
    async manageLimitedSelection() {
      // Android offers the selection again when the permissions are requested again.
      await (platform.os === 'ios'
        ? iosPermissions.iosRefreshGallerySelection()
        : showAccessPrompt());
      await refreshSelection();
    },
  };
}
