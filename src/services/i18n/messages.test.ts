import { CATALOGUES } from './messages';

const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

test('every message is in all three languages, with the same placeholders', () => {
  for (const [key, wordings] of CATALOGUES.flatMap((catalogue) => Object.entries(catalogue))) {
    const expected = placeholders(wordings[0]);
    expect([key, wordings.filter(Boolean).map(placeholders)]).toEqual([key, [expected, expected, expected]]);
  }
});
