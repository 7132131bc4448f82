import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { APP_DIRECTORY } from '../app-project/paths';
import { createAndroidResources } from './android-resources';
import { createIosAssets } from './ios-assets';

async function writeFiles(
  directory: string,
  files: Record<string, string | Buffer>,
): Promise<void> {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(APP_DIRECTORY, directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

await writeFiles('android/app/src/main/res', createAndroidResources());
await writeFiles('ios/Pare/Images.xcassets', await createIosAssets());
