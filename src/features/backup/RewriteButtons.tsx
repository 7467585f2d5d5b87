import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { Text } from '../../components/Text';
import { metrics } from '../../theme';
import { Spinner } from './Spinner';
import type { Rewrite } from './useRewrite';

type Props = {
  action: 'restore' | 'erase';
  rewrite: Rewrite;
  disabled?: boolean;
  nothingToLose?: boolean;
};

export function RewriteButtons({ action, rewrite, disabled, nothingToLose }: Props) {
  const { t } = useTranslation();
  const { start, busy, problem, close } = rewrite;

  if (busy) {
    return (
      <View accessible aria-busy style={styles.working}>
        <Spinner />
        <Text variant="row">{t(`backup.${action}.working`)}</Text>
      </View>
    );
  }
  return (
    <>
      {problem !== null && <Hint announced>{problem}</Hint>}
      {nothingToLose ? (
        <>
          <Button kind="main" label={t('backup.restore.start')} onPress={start} />
          <Button kind="quiet" label={t('common.cancel')} onPress={close} />
        </>
      ) : (
        <>
          <Button
            kind="careful"
            label={t(`backup.${action}.yes`)}
            disabled={disabled}
            onPress={start}
          />
          <Button kind="main" label={t('backup.keep')} onPress={close} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as the two buttons, so that the dialog does not jump.
  working: {
    alignItems: 'center',
    gap: 8,
    justifyContent: 'center',
    minHeight: 2 * metrics.buttonHeight + 8,
  },
});
