import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../services/services';
import type { State } from '../../store/store';
import type { AlertSubject } from '../../types/alert';
import { selectCurrentSession } from '../focus/selectors';
import { selectTask } from '../tasks/selectors';

/** Opens what a tapped alert is about, without ever closing a focus run. */
export function useAlertTaps(): void {
  const navigation = useNavigation();
  const store = useStore<State>();
  const { notifications } = useServices();

  useEffect(() => {
    function open({ kind, id }: AlertSubject) {
      const state = store.getState();
      if (kind === 'task' && selectTask(state, id)) {
        navigation.navigate('TaskMenu', { taskId: id }, { pop: true });
      } else if (selectCurrentSession(state)) {
        navigation.navigate('Focus', undefined, { pop: true });
      } else {
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }
    }
    return notifications.onTap(open);
  }, [navigation, notifications, store]);
}
