import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '../../components/appearance';
import { Button } from '../../components/Button';
import { column } from '../../components/column';
import { EmptyState } from '../../components/EmptyState';

export type TroubleKind = 'unopened' | 'newer' | 'crashed';

type Props = { kind: TroubleKind; onRetry: () => void };

export function Trouble({ kind, onRetry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => hideSplash(), []);
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.body}>
        <EmptyState title={t(`trouble.${kind}.title`)} body={t(`trouble.${kind}.body`)}>
          {kind !== 'newer' && (
            <Button kind="main" label={t('common.tryAgain')} onPress={onRetry} />
          )}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { backgroundColor: colours.page, flex: 1 },
  body: { ...column, flexGrow: 1 },
}));
