import { z } from 'zod';
import { t } from '../i18n';
import { textLength } from '../utils/text';

export const TITLE_LIMIT = 120;
export const NOTES_LIMIT = 2000;
const SHORT_NOTE_LIMIT = 280;

function textUpTo(limit: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => textLength(text) <= limit,
      (text) => ({ message: t('form.tooLong', { limit, extra: textLength(text) - limit }) }),
    );
}

export const titleOrBlankSchema = textUpTo(TITLE_LIMIT).transform((title) =>
  title.replace(/[\r\n]+/g, ' '),
);
export const titleSchema = titleOrBlankSchema.refine(
  (title) => title !== '',
  t('form.titleNeeded'),
);
export const notesSchema = textUpTo(NOTES_LIMIT);
export const shortNoteSchema = textUpTo(SHORT_NOTE_LIMIT);
