import { writeFile } from 'node:fs/promises';
import {
  buildReleaseBundle,
  PLATFORMS,
  readAutolinkingConfig,
} from '../app-project/react-native-cli';
import { createTemporaryDirectory } from '../app-project/temporary-directory';
import { listComponents } from './components';
import { createNoticeFiles } from './notice-files';

const outputDirectory = createTemporaryDirectory();
const bundles = await Promise.all(
  PLATFORMS.map((platform) => buildReleaseBundle(platform, outputDirectory)),
);
const components = listComponents(bundles, await readAutolinkingConfig());
for (const [filePath, text] of await createNoticeFiles(components)) await writeFile(filePath, text);
console.log(`Wrote the notices of ${components.length} components`);
