import { useTranslation } from 'react-i18next';
import { MoodFace } from '../../components/art/MoodFace';
import { CardRows } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useFormats } from '../../store/hooks';
import type { Task } from '../../types/task';
import type { Fruit } from '../bath/fruit';
import { describeCheckIn } from '../checkIn/describeCheckIn';
import { AnotherGoOffer } from './AnotherGoOffer';
import type { DaySummary } from './daySummary';
import { FruitList } from './FruitList';

type Props = { summary: DaySummary; worthAnotherGo: Task[] };

export function PastDay({ summary: { day, fruit, checkIn, reflection }, worthAnotherGo }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const gladNote = reflection?.gladNote;
  const isQuiet = fruit.length === 0 && !checkIn && !gladNote;

  function renderOffer({ id }: Fruit) {
    const task = worthAnotherGo.find((offered) => offered.id === id);
    return task && <AnotherGoOffer task={task} />;
  }

  return (
    <Section title={formats.dayInFull(day)}>
      <FruitList key={day} fruit={fruit} renderBelow={renderOffer} />
      <CardRows>
        {checkIn && (
          <Row
            accessible
            title={describeCheckIn(checkIn)}
            detail={checkIn.note || t('history.checkIn')}
            leading={<MoodFace mood={checkIn.mood} size={36} />}
          />
        )}
        {gladNote ? (
          <Row
            accessible
            title={gladNote}
            detail={t('history.gladAbout')}
            leading={<IconTile icon="heart" />}
          />
        ) : null}
        {isQuiet && (
          <Row
            accessible
            title={t('history.quiet.title')}
            detail={t('history.quiet.detail')}
            leading={<IconTile icon="feather" />}
          />
        )}
      </CardRows>
    </Section>
  );
}
