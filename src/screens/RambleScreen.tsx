import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/Header';
import { Hint } from '../components/Hint';
import { Page } from '../components/Page';
import { SaveButton } from '../components/SaveButton';
import { useLeaveGuard } from '../components/useLeaveGuard';
import { useSave } from '../components/useSave';
import { keepDrafts } from '../features/ramble/commands';
import { DraftList } from '../features/ramble/DraftList';
import { SpeechHint } from '../features/ramble/SpeechHint';
import { TranscriptCard } from '../features/ramble/TranscriptCard';
import { useDrafts } from '../features/ramble/useDrafts';
import { useTranscript } from '../features/ramble/useTranscript';

export function RambleScreen() {
  const { t } = useTranslation();
  const transcript = useTranscript();
  const drafting = useDrafts();
  const { plan, refusal } = drafting;
  const isBlank = !plan && transcript.text.trim() === '';
  const leave = useLeaveGuard(!isBlank);

  async function makePlan() {
    Keyboard.dismiss();
    drafting.makeFrom(await transcript.finish());
  }

  function moveOn() {
    if (!plan?.rest) return leave();
    transcript.type(plan.rest.transcript);
    drafting.clear();
  }
  const saving = useSave(drafting.form, ({ drafts }) => keepDrafts(drafts), moveOn);

  const isPlanCurrent = !transcript.listening && plan?.madeFrom === transcript.text;
  const kept = drafting.drafts.filter((draft) => draft.keep).length;
  const footer = isPlanCurrent ? (
    <SaveButton label={t('ramble.keep', { count: kept })} saving={saving} disabled={kept === 0} />
  ) : (
    <Button
      kind="main"
      label={t(plan ? 'ramble.updatePlan' : 'ramble.makePlan')}
      onPress={makePlan}
    />
  );

  return (
    <Page header={<PageHeader title={t('ramble.title')} leave="close" />} footer={footer}>
      {/* Messages come first, where the keyboard cannot cover them. */}
      {transcript.problem && <SpeechHint problem={transcript.problem} />}
      {refusal?.transcript === transcript.text && <Hint announced>{refusal.message}</Hint>}
      <TranscriptCard transcript={transcript} compact={plan !== undefined} />
      {plan && <DraftList key={plan.madeFrom} drafting={drafting} />}
      {isBlank && <EmptyState title={t('ramble.welcome.title')} body={t('ramble.welcome.body')} />}
    </Page>
  );
}
