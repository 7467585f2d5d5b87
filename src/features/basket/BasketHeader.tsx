import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/Header';
import { RoundButton } from '../../components/RoundButton';
import type { Selection } from './useSelection';

type Props = { selection?: Selection };

export function BasketHeader({ selection }: Props) {
  const { t } = useTranslation();
  const title = t('tabs.Basket');

  if (!selection?.active) {
    const select = selection && (
      <RoundButton icon="select" label={t('basket.select')} onPress={selection.start} />
    );
    return <TabHeader title={title} below={t('basket.canWait')} action={select} />;
  }
  const count = selection.chosen.size;
  return (
    <TabHeader
      title={title}
      below={count === 0 ? t('basket.chooseSome') : t('basket.chosen', { count })}
      action={
        <RoundButton icon="close" label={t('basket.stopSelecting')} onPress={selection.stop} />
      }
    />
  );
}
