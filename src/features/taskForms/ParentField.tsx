import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRows } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { canBeParentOf } from '../tasks/family';
import { matches, searchWords } from '../tasks/search';
import { selectTasks } from '../tasks/selectors';

const MOST_MATCHES = 4;

type Props = {
  taskId?: string;
  parentId: string | null;
  onChange: (parentId: string | null) => void;
};

export function ParentField({ taskId, parentId, onChange }: Props) {
  const { t } = useTranslation();
  const tasks = useAppSelector(selectTasks);
  const [query, setQuery] = useState('');
  const parent = tasks.get(parentId);

  if (parent) {
    const clear = (
      <RoundButton
        kind="bare"
        icon="close"
        label={t('tasks.fields.noParent')}
        onPress={() => onChange(null)}
      />
    );
    return (
      <Section title={t('tasks.fields.parent')}>
        <CardRows>
          <Row title={parent.title} leading={<IconTile icon="steps" />} trailing={clear} />
        </CardRows>
      </Section>
    );
  }

  const words = searchWords(query);
  const found =
    words.length > 0
      ? tasks.all
          .filter((task) => canBeParentOf(task, taskId) && matches(words, task))
          .sort((a, b) => a.title.length - b.title.length)
      : [];
  // Matches are drawn above the field, where the keyboard cannot cover them.
  return (
    <Section title={t('tasks.fields.parent')}>
      {found.length > 0 && (
        <CardRows>
          {found.slice(0, MOST_MATCHES).map(({ id, title }) => (
            <Row key={id} title={title} onPress={() => onChange(id)} />
          ))}
        </CardRows>
      )}
      {words.length > 0 && found.length === 0 && (
        <Text variant="detail">{t('tasks.fields.noParentFound')}</Text>
      )}
      {found.length > MOST_MATCHES && <Text variant="detail">{t('tasks.fields.moreParents')}</Text>}
      <SearchField label={t('tasks.fields.findParent')} value={query} onChange={setQuery} />
    </Section>
  );
}
