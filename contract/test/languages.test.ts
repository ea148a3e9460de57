import { expect, test } from 'vitest';
import { languageTag } from '../src/common';
import { allLanguages, describeLanguage } from '../src/languages';

test.for([
  ['es', 'Spanish', 'español', 'ltr'],
  ['pt-BR', 'Portuguese (BR)', 'português (BR)', 'ltr'],
  ['ar-EG', 'Arabic (EG)', 'العربية (EG)', 'rtl'],
  ['zh-Hant-TW', 'Traditional Chinese (TW)', '繁體中文 (TW)', 'ltr'],
  ['uz-Arab', 'Uzbek (Arab)', 'o‘zbek (Arab)', 'rtl'],
  ['tlh', 'tlh', 'tlh', 'ltr'],
])('%s is %s', ([tag, name, nativeName, direction]) => {
  expect(describeLanguage(tag)).toEqual({ name, nativeName, direction });
});

test('every named language has a tag that the API accepts as it is', () => {
  const codes = allLanguages.map(({ code }) => code);
  expect(codes.map((code) => languageTag.parse(code))).toEqual(codes);
});
