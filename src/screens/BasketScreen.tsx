import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page } from '../components/Page';
import { SearchField } from '../components/SearchField';
import { Text } from '../components/Text';
import { AddOffer } from '../features/basket/AddOffer';
import { BasketChips } from '../features/basket/BasketChips';
import { BasketHeader } from '../features/basket/BasketHeader';
import { BasketList } from '../features/basket/BasketList';
import { DragToDay } from '../features/basket/drag/DragToDay';
import { EmptyBasket } from '../features/basket/EmptyBasket';
import { filterBasket, isFiltering, NO_FILTER } from '../features/basket/filter';
import { SelectionBar } from '../features/basket/SelectionBar';
import { selectBasket } from '../features/basket/selectors';
import { useAddTyped } from '../features/basket/useAddTyped';
import { useSelection } from '../features/basket/useSelection';
import { selectTasks } from '../features/tasks/selectors';
import { useAppSelector } from '../store/hooks';
import { metrics } from '../theme';

export function BasketScreen() {
  const { t } = useTranslation();
  const tasks = useAppSelector(selectTasks);
  const basket = useAppSelector(selectBasket);
  const selection = useSelection();
  const [filter, setFilter] = useState(NO_FILTER);
  const adding = useAddTyped(filter.query, () => setFilter(NO_FILTER));
  const shown = useMemo(() => filterBasket(basket, tasks, filter), [basket, tasks, filter]);

  const { offers, ...groups } = shown;
  const showsNoTask = Object.values(groups).every((group) => group.length === 0);
  const isEmpty = showsNoTask && !isFiltering(filter);

  if (isEmpty && offers.length === 0) {
    return (
      <Page header={<BasketHeader />}>
        <EmptyBasket />
      </Page>
    );
  }

  const header = (
    <View style={styles.stack}>
      <BasketHeader selection={selection} />
      <SearchField
        label={t('basket.search')}
        value={filter.query}
        onChange={(query) => setFilter({ ...filter, query })}
        onSubmit={showsNoTask ? adding.add : undefined}
      />
    </View>
  );
  const above = (
    <View style={styles.stack}>
      <AddOffer {...adding} />
      {isEmpty ? <EmptyBasket /> : <BasketChips filter={filter} onChange={setFilter} />}
      {showsNoTask && offers.length === 0 && (
        <Text centred style={styles.noMatch}>
          {t('basket.noMatch')}
        </Text>
      )}
    </View>
  );

  return (
    <DragToDay>
      <Page
        header={header}
        footer={selection.chosen.size > 0 && <SelectionBar tasks={[...selection.chosen]} />}
        scrolls={false}
      >
        <BasketList basket={shown} filter={filter} selection={selection} above={above} />
      </Page>
    </DragToDay>
  );
}

const styles = StyleSheet.create({
  stack: { gap: metrics.gap },
  noMatch: { paddingVertical: 24 },
});
