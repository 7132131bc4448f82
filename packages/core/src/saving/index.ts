export {
  createCopyFileName,
  getCopyNamePrefix,
  isCopyFileName,
  parseCopyNamePrefix,
} from './copy-file-name';
