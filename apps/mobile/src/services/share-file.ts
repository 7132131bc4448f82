import { type Device, PareError } from '@pare/contracts';
import { removeIfPresent, resolveFileUri, toFileUri } from './file-utils';
import type { NativeLibraries } from './native-libraries';

export function createFileSharer({ fileSystem, share }: NativeLibraries): Device['shareFile'] {
  // On Android the recipient reads after the sheet has closed, so a renamed file stays until the
  // next share or launch.
  const directory = `${fileSystem.CachesDirectoryPath}/share`;
  const launchCleanup = removeIfPresent(fileSystem, directory).catch(() => {});

  /** react-native-share ignores its `filename` option for a file. */
  async function copyWithName(workUri: string, fileName: string): Promise<string> {
    if (fileName.includes('/')) throw new PareError('unexpected', 'fileName contains a slash');
    await launchCleanup;
    await removeIfPresent(fileSystem, directory);
    await fileSystem.mkdir(directory);
    // Android's `copyFile` parses its destination as a URI, which would garble `#` and `%`.
    await fileSystem.copyFile(workUri, `${directory}/unnamed`);
    await fileSystem.moveFile(`${directory}/unnamed`, `${directory}/${fileName}`);
    return toFileUri(`${directory}/${fileName}`);
  }

  return async (uri, fileName) => {
    const url = await (fileName ? copyWithName(uri, fileName) : resolveFileUri(fileSystem, uri));
    await share.open({ url, failOnCancel: false });
  };
}
