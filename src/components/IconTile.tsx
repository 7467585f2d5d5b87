import { View } from 'react-native';
import { themedStyles } from './appearance';
import { Icon, type IconName } from './Icon';
import { pickStyles } from './pickStyles';

type Props = { icon: IconName; tone?: 'accent' | 'warm' };

export function IconTile({ icon, tone = 'accent' }: Props) {
  return (
    <View style={pickStyles(useStyles(), 'tile', tone)}>
      <Icon name={icon} colour={tone} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: { alignItems: 'center', borderRadius: 12, height: 36, justifyContent: 'center', width: 36 },
  accent: { backgroundColor: colours.wash },
  warm: { backgroundColor: colours.warmWash },
}));
