import { t } from '../i18n';
import { cutToFit } from './text';

it('never cuts an emoji in half', () => {
  expect(cutToFit('Hi 👩‍👩‍👧', 6)).toBe('Hi');
});

describe('a title in a message', () => {
  it('is shortened, so that the rest can be read', () => {
    expect(t('tasks.reopened', { title: 'a'.repeat(120) })).toBe(
      `“${'a'.repeat(48)}…” is open again.`,
    );
  });

  it('is isolated when it runs from right to left', () => {
    expect(t('tasks.reopened', { title: 'שלום' })).toBe('“\u2068שלום\u2069” is open again.');
  });

  it.each(['$t(common.undo)', '{{place}}', '$& <b>'])('stays as typed when it is %s', (title) => {
    expect(t('tasks.added', { title, place: 'Today' })).toBe(`Added “${title}” to Today.`);
  });
});
