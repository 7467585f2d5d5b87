import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAppearance } from '../components/appearance';
import { Button } from '../components/Button';
import { PageHeader } from '../components/Header';
import { Hint } from '../components/Hint';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import { useIsCramped } from '../components/useIsCramped';
import { FruitCalendar } from '../features/history/FruitCalendar';
import { HistoryDay } from '../features/history/HistoryDay';
import { useHistory } from '../features/history/useHistory';
import type { Day } from '../types/time';

const HALF_A_MONTH = 220;

export function HistoryScreen() {
  const { t } = useTranslation();
  const { reducedMotion } = useAppearance();
  const history = useHistory();
  const { data, selected } = history;
  const summary = selected === null ? undefined : data?.days.get(selected);

  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const cramped = useIsCramped();

  // On a short phone the month fills the screen, and the day would open out of sight.
  function select(day: Day) {
    history.select(day);
    if (cramped)
      requestAnimationFrame(() =>
        scroller.current?.scrollTo({ y: HALF_A_MONTH, animated: !reducedMotion }),
      );
  }

  return (
    <Page scrollRef={scroller} header={<PageHeader leave="back" title={t('history.title')} />}>
      {history.unreadable && (
        <>
          <Hint announced>{t('history.unreadable')}</Hint>
          <Button label={t('common.tryAgain')} onPress={history.retry} />
        </>
      )}
      <FruitCalendar history={{ ...history, select }} />
      {data && summary && <HistoryDay summary={summary} worthAnotherGo={data.worthAnotherGo} />}
      {data && selected === null && <Text centred>{t('history.chooseDay')}</Text>}
    </Page>
  );
}
