import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAppSelector } from '../../store/hooks';
import { selectNow } from '../../store/selectors';
import { titleSchema } from '../../types/text';
import { textLength } from '../../utils/text';
import { withEarlierEdits, type Draft } from './drafts';
import { makePlan, type RamblePlan } from './makePlan';

const TRANSCRIPT_LIMIT = 20_000;

const draftSchema = z.custom<Draft>().transform((draft, context) => {
  if (!draft.keep) return draft;
  const { data: title = '', error } = titleSchema.safeParse(draft.title);
  error?.issues.forEach((issue) => context.addIssue({ ...issue, path: ['title'] }));
  return { ...draft, title };
});

/** The drafts made from a transcript, as a form. */
export function useDrafts() {
  const { t } = useTranslation();
  const now = useAppSelector(selectNow);
  const [plan, setPlan] = useState<RamblePlan & { madeFrom: string }>();
  const [refusal, setRefusal] = useState<{ transcript: string; message: string }>();
  const form = useForm<{ drafts: Draft[] }>({
    defaultValues: { drafts: [] },
    resolver: zodResolver(z.object({ drafts: z.array(draftSchema) })),
  });
  const drafts = useWatch({ control: form.control, name: 'drafts' });
  const { errors } = form.formState;

  function clear() {
    setPlan(undefined);
    form.reset({ drafts: [] });
  }

  function makeFrom(transcript: string) {
    const extra = textLength(transcript) - TRANSCRIPT_LIMIT;
    if (extra > 0) {
      setRefusal({ transcript, message: t('ramble.tooLong', { limit: TRANSCRIPT_LIMIT, extra }) });
      return;
    }
    const fresh = makePlan(transcript, now);
    if (fresh.drafts.length === 0) {
      setRefusal({ transcript, message: t('ramble.nothingToPlan') });
      clear();
      return;
    }
    setRefusal(undefined);
    setPlan({ ...fresh, madeFrom: transcript });
    form.reset({ drafts: withEarlierEdits(fresh.drafts, plan?.drafts ?? [], drafts) });
  }

  function change(index: number, draft: Draft) {
    const changed = drafts.map((other, at) => (at === index ? draft : other));
    form.setValue('drafts', changed, { shouldValidate: errors.drafts !== undefined });
  }

  const titleMessage = (index: number) => errors.drafts?.[index]?.title?.message;

  return { form, plan, drafts, refusal, makeFrom, change, clear, titleMessage };
}

export type Drafting = ReturnType<typeof useDrafts>;
