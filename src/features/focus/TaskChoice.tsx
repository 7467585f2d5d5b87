import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CardRows } from '../../components/Card';
import { OptionRow } from '../../components/OptionRow';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useAppSelector, useFormats } from '../../store/hooks';
import { joinDetails } from '../../utils/formats';
import { matches, searchWords } from '../tasks/search';
import { selectTasks } from '../tasks/selectors';
import { selectTasksToFocusOn } from './selectors';

const MOST_OFFERED = 4;

type Props = { taskId: string | null; onChange: (taskId: string | null) => void };

/** A handful of likely tasks, and a search for any other. */
export function TaskChoice({ taskId, onChange }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const tasks = useAppSelector(selectTasks);
  const open = useAppSelector(selectTasksToFocusOn);
  const [query, setQuery] = useState('');
  // A task that came from its menu or from a search goes on top, where it can be seen.
  const [topId, setTopId] = useState(taskId);

  const words = searchWords(query);
  const found = words.length > 0 ? open.filter((task) => matches(words, task)) : open;
  const top = found.filter((task) => task.id === topId);
  const offered = [...top, ...found.filter((task) => task.id !== topId)].slice(0, MOST_OFFERED);

  function choose(id: string | null) {
    onChange(id);
    if (words.length > 0) setTopId(id);
    setQuery('');
    Keyboard.dismiss();
  }

  function option(id: string | null, title: string, detail?: string) {
    return (
      <OptionRow
        key={id}
        title={title}
        detail={detail}
        chosen={id === taskId}
        onPress={() => choose(id)}
      />
    );
  }

  return (
    <>
      <SearchField label={t('focus.setUp.findTask')} value={query} onChange={setQuery} />
      {words.length > 0 && found.length === 0 && (
        <Text variant="detail">{t('focus.setUp.noneFound')}</Text>
      )}
      <CardRows>
        {option(null, t('focus.setUp.noTask'))}
        {offered.map((task) =>
          option(
            task.id,
            task.title,
            joinDetails(formats.plan(task), tasks.get(task.parentId)?.title),
          ),
        )}
      </CardRows>
    </>
  );
}
