import { View } from 'react-native';
import { themedStyles } from './appearance';
import { Icon } from './Icon';
import { pickStyles } from './pickStyles';
import { Row } from './Row';

type Props = {
  title: string;
  detail?: string;
  chosen: boolean;
  multiple?: boolean;
  onPress: () => void;
};

/** One of several rows to choose from. Its mark is round, so that it cannot be taken for Done. */
export function OptionRow({ chosen, multiple, ...row }: Props) {
  const styles = useStyles();
  const mark = (
    <View style={pickStyles(styles, 'mark', { chosen })}>
      {chosen && <Icon name="check" size={16} />}
    </View>
  );
  return (
    <View style={chosen && styles.washed}>
      <Row role={multiple ? 'checkbox' : 'radio'} aria-checked={chosen} leading={mark} {...row} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  washed: { backgroundColor: colours.wash },
  mark: {
    alignItems: 'center',
    borderColor: colours.outline,
    borderRadius: 13,
    borderWidth: 1.25,
    height: 26,
    justifyContent: 'center',
    width: 26,
  },
  chosen: { borderColor: colours.accent, borderWidth: 2 },
}));
