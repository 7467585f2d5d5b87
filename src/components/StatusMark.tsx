import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Finish, Task } from '../types/task';
import { themedStyles } from './appearance';
import { Icon } from './Icon';
import { pickStyles } from './pickStyles';
import { Tag } from './Tag';
import { Tappable } from './Tappable';

type MarkProps = { status: Task['status'] };

/** An empty box, a tick or a sprout. */
export function StatusMark({ status }: MarkProps) {
  return (
    <View style={pickStyles(useStyles(), 'box', status)} testID={`mark-${status}`}>
      {status === 'done' && <Icon name="check" colour="onAccent" size={17} />}
      {status === 'tried' && <Icon name="sprout" colour="warm" size={17} />}
    </View>
  );
}

type CheckboxProps = MarkProps & { label: string; onPress: () => void };

export function Checkbox({ status, label, onPress }: CheckboxProps) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={status !== 'open'}
      label={label}
      onPress={onPress}
      style={useStyles().target}
    >
      <StatusMark status={status} />
    </Tappable>
  );
}

export function StatusTag({ status }: { status: Finish }) {
  const { t } = useTranslation();
  return <Tag label={t(`common.${status}`)} tone={status === 'tried' ? 'warm' : 'accent'} />;
}

const useStyles = themedStyles((colours) => ({
  target: { alignItems: 'center' },
  box: {
    alignItems: 'center',
    borderRadius: 9,
    borderWidth: 1.25,
    height: 26,
    justifyContent: 'center',
    width: 26,
  },
  open: { borderColor: colours.outline },
  done: { backgroundColor: colours.accent, borderColor: colours.accent },
  tried: { backgroundColor: colours.warmWash, borderColor: colours.warm },
}));
