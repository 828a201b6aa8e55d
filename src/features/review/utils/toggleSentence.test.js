import { toggleSentence } from './toggleSentence';

test.each([
  ['', 'It is blurred.'],
  ['Page two: ', 'Page two: It is blurred.'],
  ['It is blurred.', ''],
  ['Hello. It is blurred. Thanks.', 'Hello. Thanks.'],
])('turns %j into %j', (note, expected) => {
  expect(toggleSentence(note, 'It is blurred.')).toBe(expected);
});
