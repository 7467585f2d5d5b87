import { useTranslation } from 'react-i18next';
import { MoodFace } from '../../components/art/MoodFace';
import { CardRows } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useAppSelector, useFormats } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import type { Task } from '../../types/task';
import type { Fruit } from '../bath/fruit';
import { describeCheckIn } from '../checkIn/describeCheckIn';
import { AnotherGoOffer } from './AnotherGoOffer';
import type { DaySummary } from './daySummary';
import { FruitList } from './FruitList';

type Props = { summary: DaySummary; worthAnotherGo: Task[] };

export function HistoryDay({
  summary: { day, fruit, checkIn, reflection },
  worthAnotherGo,
}: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const gladNote = reflection?.gladNote;
  const isEmpty = fruit.length === 0 && !checkIn && !gladNote;
  const when = day === useAppSelector(selectToday) ? 'today' : 'past';

  function renderOffer({ id, parentTitle }: Fruit) {
    const task = worthAnotherGo.find((offered) => offered.id === id);
    return task && <AnotherGoOffer task={task} parentTitle={parentTitle} />;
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
        {isEmpty && (
          <Row
            accessible
            title={t(`history.empty.${when}.title`)}
            detail={t(`history.empty.${when}.detail`)}
            leading={<IconTile icon="feather" />}
          />
        )}
      </CardRows>
    </Section>
  );
}
