import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import type { BasketFilter } from './filter';

type Props = { filter: BasketFilter; onChange: (filter: BasketFilter) => void };

export function BasketChips({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { light, quick } = filter;
  return (
    <ChipRow>
      <Chip
        icon="sparkles"
        label={t('basket.pick.title')}
        onPress={() => navigation.navigate('PickForMe')}
      />
      <Chip
        icon="feather"
        label={t('tasks.efforts.light')}
        multiple
        selected={light}
        onPress={() => onChange({ ...filter, light: !light })}
      />
      <Chip
        icon="clock"
        label={t('basket.quick')}
        multiple
        selected={quick}
        onPress={() => onChange({ ...filter, quick: !quick })}
      />
    </ChipRow>
  );
}
