import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Checkbox, StatusTag } from '../../components/StatusMark';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import type { Task } from '../../types/task';
import { joinDetails } from '../../utils/formats';
import { useTaskActions } from './useTaskActions';

export type TaskRowProps = {
  task: Task;
  /** The second line, and its ending in the accent colour. */
  details: string;
  highlight?: string;
  /** The parent's title, for a step that stands alone. */
  caption?: string;
  /** In place of the checkbox. */
  leading?: ReactNode;
  /** In place of the dots that show there is a menu. */
  trailing?: ReactNode;
};

/** A task's checkbox, and its words, which open its menu. */
export function TaskRow({ task, details, highlight, caption, leading, trailing }: TaskRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stacked = useIsTextLarge();
  const actions = useTaskActions(task);
  const perform = (name: string) =>
    (actions.find((action) => action.name === name)?.run ?? openMenu)();
  const { status } = task;

  function openMenu() {
    Keyboard.dismiss();
    navigation.navigate('TaskMenu', { taskId: task.id });
  }

  // Tried is final for the day, so its box does not take the yuzu back without asking.
  function tick() {
    if (status === 'tried') openMenu();
    else perform(status === 'open' ? 'done' : 'reopen');
  }

  return (
    <View style={styles.row}>
      {leading ?? <Checkbox status={status} label={task.title} onPress={tick} />}
      <View style={stacked ? styles.stacked : styles.inLine}>
        <Tappable
          label={task.title}
          accessibilityValue={{
            text: joinDetails(
              status !== 'open' && t(`common.${status}`),
              caption,
              details,
              highlight,
            ),
          }}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) => perform(nativeEvent.actionName)}
          onPress={openMenu}
          style={[styles.body, stacked ? styles.stackedBody : styles.inLine]}
        >
          <View style={!stacked && styles.words}>
            {caption ? (
              <Text variant="detail" numberOfLines={1}>
                {caption}
              </Text>
            ) : null}
            <Text variant="row">{task.title}</Text>
            <Text variant="detail">
              {highlight ? `${details} · ` : details}
              {highlight ? (
                <Text variant="tag" colour="accent">
                  {highlight}
                </Text>
              ) : null}
            </Text>
          </View>
          {status !== 'open' && <StatusTag status={status} />}
          {status === 'open' && !trailing && <Icon name="ellipsis" colour="soft" size={20} />}
        </Tappable>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 3, paddingLeft: 7, paddingRight: 12 },
  inLine: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 8 },
  stacked: { alignItems: 'flex-start', flex: 1, paddingBottom: 4 },
  body: { minHeight: 58, paddingVertical: 9 },
  stackedBody: { alignItems: 'flex-start', alignSelf: 'stretch', gap: 4 },
  words: { flex: 1 },
});
