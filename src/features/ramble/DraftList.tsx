import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '../../components/announce';
import { Hint } from '../../components/Hint';
import { Section } from '../../components/Section';
import { DraftCard } from './DraftCard';
import type { Drafting } from './useDrafts';

type Props = { drafting: Drafting };

export function DraftList({ drafting: { plan, drafts, change, titleMessage } }: Props) {
  const { t } = useTranslation();

  useEffect(() => {
    announce(t('ramble.plan'));
  }, [t]);

  return (
    <Section title={t('ramble.plan')}>
      {plan?.rest && (
        <Hint>{t('ramble.rest', { first: drafts.length, count: plan.rest.count })}</Hint>
      )}
      {drafts.map((draft, index) => (
        <DraftCard
          key={index}
          draft={draft}
          message={titleMessage(index)}
          onChange={(changed) => change(index, changed)}
        />
      ))}
    </Section>
  );
}
