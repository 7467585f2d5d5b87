import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MoodFace } from '../../components/art/MoodFace';
import { RoundButton } from '../../components/RoundButton';
import { useAppSelector } from '../../store/hooks';
import { selectTodaysCheckIn } from './selectors';

export function CheckInButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mood = useAppSelector(selectTodaysCheckIn)?.mood;
  const open = () => navigation.navigate('CheckIn');

  if (!mood) return <RoundButton icon="smile" label={t('checkIn.open')} onPress={open} />;
  return (
    <RoundButton label={t('checkIn.change', { mood: t(`checkIn.moods.${mood}`) })} onPress={open}>
      <MoodFace mood={mood} size={30} />
    </RoundButton>
  );
}
