import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardRows } from '../../components/Card';
import { Row } from '../../components/Row';
import { StatusMark, StatusTag } from '../../components/StatusMark';
import type { Fruit } from '../bath/fruit';

const ROWS_AT_A_TIME = 20;

type Props = { fruit: Fruit[]; renderBelow?: (fruit: Fruit) => ReactNode };

/** What was done and tried on a day. */
export function FruitList({ fruit, renderBelow }: Props) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  if (fruit.length === 0) return null;
  return (
    <CardRows>
      {fruit.slice(0, limit).map((item) => (
        <View key={item.id}>
          <Row
            accessible
            title={item.title}
            detail={item.parentTitle}
            leading={<StatusMark status={item.status} />}
            trailing={<StatusTag status={item.status} />}
          />
          {renderBelow?.(item)}
        </View>
      ))}
      {fruit.length > limit && (
        <Button
          kind="link"
          label={t('common.showMore')}
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
        />
      )}
    </CardRows>
  );
}
