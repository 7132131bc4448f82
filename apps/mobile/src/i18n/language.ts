type Language = 'en' | 'zh-Hans' | 'zh-Hant';

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

/** The first of the user's BCP 47 `locales` that the app has, or English. */
export function selectLanguage(locales: readonly string[]): Language {
  for (const locale of locales) {
    // A script subtag precedes the region, so `zh-Hans-HK` is Simplified.
    const [language, scriptOrRegion] = locale.toLowerCase().split('-');
    if (language === 'en') {
      return 'en';
    }
    if (language === 'zh') {
      return TRADITIONAL_CHINESE_SUBTAGS.includes(scriptOrRegion) ? 'zh-Hant' : 'zh-Hans';
    }
  }
  return 'en';
}
