export { describeCopy } from './describe-copy';
export { verifyOutput } from './verify-output';
