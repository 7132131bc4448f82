import enAbout from './locales/en/about.json';
import enCommon from './locales/en/common.json';
import enCompare from './locales/en/compare.json';
import enCompressSettings from './locales/en/compress-settings.json';
import enFreeSpace from './locales/en/free-space.json';
import enGate from './locales/en/gate.json';
import enLibrary from './locales/en/library.json';
import enQueue from './locales/en/queue.json';
import enReview from './locales/en/review.json';
import hansAbout from './locales/zh-Hans/about.json';
import hansCommon from './locales/zh-Hans/common.json';
import hansCompare from './locales/zh-Hans/compare.json';
import hansCompressSettings from './locales/zh-Hans/compress-settings.json';
import hansFreeSpace from './locales/zh-Hans/free-space.json';
import hansGate from './locales/zh-Hans/gate.json';
import hansLibrary from './locales/zh-Hans/library.json';
import hansQueue from './locales/zh-Hans/queue.json';
import hansReview from './locales/zh-Hans/review.json';
import hantAbout from './locales/zh-Hant/about.json';
import hantCommon from './locales/zh-Hant/common.json';
import hantCompare from './locales/zh-Hant/compare.json';
import hantCompressSettings from './locales/zh-Hant/compress-settings.json';
import hantFreeSpace from './locales/zh-Hant/free-space.json';
import hantGate from './locales/zh-Hant/gate.json';
import hantLibrary from './locales/zh-Hant/library.json';
import hantQueue from './locales/zh-Hant/queue.json';
import hantReview from './locales/zh-Hant/review.json';

export const resources = {
  en: {
    about: enAbout,
    common: enCommon,
    compare: enCompare,
    compressSettings: enCompressSettings,
    freeSpace: enFreeSpace,
    gate: enGate,
    library: enLibrary,
    queue: enQueue,
    review: enReview,
  },
  'zh-Hans': {
    about: hansAbout,
    common: hansCommon,
    compare: hansCompare,
    compressSettings: hansCompressSettings,
    freeSpace: hansFreeSpace,
    gate: hansGate,
    library: hansLibrary,
    queue: hansQueue,
    review: hansReview,
  },
  'zh-Hant': {
    about: hantAbout,
    common: hantCommon,
    compare: hantCompare,
    compressSettings: hantCompressSettings,
    freeSpace: hantFreeSpace,
    gate: hantGate,
    library: hantLibrary,
    queue: hantQueue,
    review: hantReview,
  },
};
