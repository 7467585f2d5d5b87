import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { themedStyles } from '../../components/appearance';
import { CardRows } from '../../components/Card';
import { pickStyles } from '../../components/pickStyles';
import { Row } from '../../components/Row';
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
  const styles = useStyles();
  const formats = useFormats();
  const tasks = useAppSelector(selectTasks);
  const open = useAppSelector(selectTasksToFocusOn);
  const [query, setQuery] = useState('');
  // A task that came from its menu or from a search goes on top, where it can be seen.
  const [topId, setTopId] = useState(taskId);

  const words = searchWords(query);
  const found = words.length > 0 ? open.filter((task) => matches(words, task, [])) : open;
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
      <Row
        key={id}
        role="radio"
        aria-checked={id === taskId}
        title={title}
        detail={detail}
        leading={<View style={pickStyles(styles, 'dot', { chosen: id === taskId })} />}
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

const useStyles = themedStyles((colours) => ({
  dot: { borderColor: colours.outline, borderRadius: 11, borderWidth: 1.25, height: 22, width: 22 },
  chosen: { borderColor: colours.accent, borderWidth: 7 },
}));
