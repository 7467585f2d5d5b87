import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { PageHeader } from '../components/Header';
import { Hint } from '../components/Hint';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import { FruitCalendar } from '../features/history/FruitCalendar';
import { HistoryDay } from '../features/history/HistoryDay';
import { useHistory } from '../features/history/useHistory';

export function HistoryScreen() {
  const { t } = useTranslation();
  const history = useHistory();
  const { data, selected } = history;
  const summary = selected === null ? undefined : data?.days.get(selected);

  return (
    <Page header={<PageHeader leave="back" title={t('history.title')} />}>
      {history.unreadable && (
        <>
          <Hint announced>{t('history.unreadable')}</Hint>
          <Button label={t('common.tryAgain')} onPress={history.retry} />
        </>
      )}
      <FruitCalendar history={history} />
      {data && summary && <HistoryDay summary={summary} worthAnotherGo={data.worthAnotherGo} />}
      {data && selected === null && <Text centred>{t('history.chooseDay')}</Text>}
    </Page>
  );
}
