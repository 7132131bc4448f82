import { t } from 'i18next';
import { Platform } from 'react-native';
import { applyLocales } from '..';
import { selectLanguage } from '../language';
import { resources } from '../resources';

/** Each key with its placeholders. Chinese has no singular form. */
function listMessages(tree, prefix = '') {
  return Object.entries(tree)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? `${prefix}${key} ${(value.match(/{{.+?}}/g) ?? []).sort()}`
        : listMessages(value, `${prefix}${key}.`),
    )
    .sort();
}

describe('translations', () => {
  it.each(['zh-Hans', 'zh-Hant'])('%s has the keys and placeholders of English', (language) => {
    expect(listMessages(resources[language])).toEqual(listMessages(resources.en));
  });

  it('format counts by region when the language falls back to English', async () => {
    await applyLocales(['de-DE']);

    expect(t('itemCount', { count: 2418 })).toBe('2.418 items');
  });

  it.each([
    ['android', '2 originals moved to Trash.'],
    ['ios', '2 originals moved to Recently Deleted.'],
  ])('name the recently-deleted area as %s does', async (platform, expectedText) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await applyLocales(['en-US']);

    expect(t('review:outcomes.deleted', { count: 2 })).toBe(expectedText);
  });

  it('never name a mobile platform', () => {
    expect(JSON.stringify(resources)).not.toMatch(/Android|iOS/);
  });

  it('insert a file name as plain text', async () => {
    await applyLocales(['en-US']);
    const name = '$t(noSaving) {{name}} <b> $&';

    expect(t('actions.showActions', { name })).toBe(`Actions for ${name}`);
  });
});

describe('selectLanguage', () => {
  it.each([
    [['zh-CN'], 'zh-Hans'],
    [['zh-TW'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['fr-FR', 'zh-Hant-US', 'en-US'], 'zh-Hant'],
    [['fr-FR'], 'en'],
  ])('maps %j to %s', (locales, expectedLanguage) => {
    expect(selectLanguage(locales)).toBe(expectedLanguage);
  });
});
