import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import type { useAddTyped } from './useAddTyped';

export function AddOffer({ title, problem, add }: ReturnType<typeof useAddTyped>) {
  const { t } = useTranslation();
  if (problem) return <Hint>{problem}</Hint>;
  if (!title) return null;
  return (
    <Card>
      <Row title={t('basket.add', { title })} leading={<IconTile icon="plus" />} onPress={add} />
    </Card>
  );
}
