import { en } from './en';

const GUILT = /\b(overdue|late|missed|fail(s|ed|ure)?|behind|streaks?)\b/i;

function sentencesIn(copy) {
  return typeof copy === 'string' ? [copy] : Object.values(copy).flatMap(sentencesIn);
}

it('has no guilt words', () => {
  expect(sentencesIn(en).filter((sentence) => GUILT.test(sentence))).toEqual([]);
});
