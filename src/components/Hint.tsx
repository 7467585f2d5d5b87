import { useEffect } from 'react';
import { View } from 'react-native';
import { metrics } from '../theme';
import { announce } from './announce';
import { themedStyles } from './appearance';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  children: string;
  icon?: IconName;
  /** Read out when it appears, for an answer to something the user just did. */
  announced?: boolean;
};

/** A warm note: advice, a form message or something that did not work. */
export function Hint({ children, icon = 'feather', announced }: Props) {
  const styles = useStyles();

  useEffect(() => {
    if (announced) announce(children);
  }, [announced, children]);

  return (
    <View style={styles.hint}>
      <Icon name={icon} colour="warm" />
      <Text
        variant="chip"
        colour="warm"
        role={announced ? 'alert' : undefined}
        style={styles.words}
      >
        {children}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  hint: {
    alignItems: 'center',
    backgroundColor: colours.warmWash,
    borderRadius: metrics.fieldRadius,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  words: { flex: 1, fontSize: 13 },
}));
