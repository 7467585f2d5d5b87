import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardSlice } from '../../components/Card';
import { LongList } from '../../components/LongList';
import { useFormats } from '../../store/hooks';
import type { Task } from '../../types/task';
import { toggled } from '../../utils/lists';
import { ChoosableRow } from '../tasks/ChoosableRow';
import { BasketRow } from './BasketRow';
import { isFiltering, type BasketFilter } from './filter';
import { GroupHeading, type HeadingAction } from './GroupHeading';
import { ALL_UNFOLDED, basketLines, FIRST_LOOK, type BasketLine } from './lines';
import { OfferRow } from './OfferRow';
import type { Basket, GroupName } from './selectors';
import type { Selection } from './useSelection';

const MORE_AT_A_TIME = 20;

type Props = { basket: Basket; filter: BasketFilter; selection: Selection; above: ReactElement };

export function BasketList({ basket, filter, selection, above }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const filtering = isFiltering(filter);
  // Each search starts with nothing folded, so a match is never hidden.
  const whileBrowsing = useState(FIRST_LOOK);
  const whileFiltering = useRecyclingState(ALL_UNFOLDED, [filter]);
  const [folding, setFolding] = filtering ? whileFiltering : whileBrowsing;
  const lines = useMemo(() => basketLines(basket, folding), [basket, folding]);

  function actionFor(group: GroupName): HeadingAction | undefined {
    if (selection.active && group !== 'offers')
      return { label: t('basket.selectAll'), onPress: () => selection.addAll(basket[group]) };
    if (group === 'cameBack')
      return {
        label: t('rollover.sortThrough'),
        onPress: () => navigation.navigate('SortThrough'),
      };
  }

  function renderTask(task: Task) {
    if (!selection.active) return <BasketRow task={task} startsUnfolded={filtering} />;
    return (
      <ChoosableRow
        task={task}
        when={formats.plan(task)}
        chosen={selection.chosen.has(task)}
        onToggle={selection.toggle}
      />
    );
  }

  function renderLine({ item: line }: { item: BasketLine }) {
    if (line.kind === 'heading') {
      const toggle = () => setFolding({ ...folding, folded: toggled(folding.folded, line.group) });
      return (
        <GroupHeading
          group={line.group}
          folded={line.folded}
          onToggle={toggle}
          action={actionFor(line.group)}
        />
      );
    }
    if (line.kind === 'showMore') {
      const showMore = () =>
        setFolding({ ...folding, cameBackShown: folding.cameBackShown + MORE_AT_A_TIME });
      return (
        <CardSlice first={false} last>
          <Button kind="link" label={t('common.showMore')} onPress={showMore} />
        </CardSlice>
      );
    }
    return (
      <CardSlice first={line.first} last={line.last}>
        {line.kind === 'offer' ? <OfferRow task={line.task} /> : renderTask(line.task)}
      </CardSlice>
    );
  }

  return (
    <LongList data={lines} renderItem={renderLine} ListHeaderComponent={above} topKey={filter} />
  );
}
