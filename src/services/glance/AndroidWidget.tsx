// The library calls these as plain functions and paints a bitmap: no hooks, fragments or StyleSheet.
import { FlexWidget, ImageWidget, TextWidget } from 'react-native-android-widget';
import { typefaces } from '../../config/fonts';
import { t } from '../../i18n';
import { metrics, type Palette } from '../../theme';
import type { SnapshotDay, SnapshotTask } from '../../types/snapshot';
import { joinDetails } from '../../utils/formats';

export const TICK_ACTION = 'TICK';

const PADDING = 6;
const ROW_HEIGHT = 48;
/** The two lines of a row at the usual text size. */
const TEXT_HEIGHT = 40;

type Props = { day: SnapshotDay | undefined; height: number; fontScale: number; colours: Palette };

export function AndroidWidget({ day, height, fontScale, colours }: Props) {
  const rowHeight = Math.max(ROW_HEIGHT, Math.ceil(TEXT_HEIGHT * fontScale));
  const rowsThatFit = Math.max(1, Math.floor((height - 2 * PADDING - metrics.target) / rowHeight));
  const rows = day?.tasks
    .slice(0, rowsThatFit)
    .map((task) => (
      <Row key={task.id} task={task} day={day} height={rowHeight} colours={colours} />
    ));

  return (
    <FlexWidget style={{ ...styles.card, backgroundColor: colours.card }}>
      {day && <Heading day={day} colours={colours} />}
      {rows?.length ? (
        rows
      ) : (
        <Resting
          message={day?.whenEmpty ?? t('widgets.openForMore')}
          showsMiso={rowsThatFit > 2}
          colours={colours}
        />
      )}
    </FlexWidget>
  );
}

type HeadingProps = { day: SnapshotDay; colours: Palette };

function Heading({ day: { title, fruit }, colours }: HeadingProps) {
  const textStyle = { ...styles.headingText, color: colours.text };
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={t('widgets.summary', { title, fruit })}
      style={{ ...styles.row, height: metrics.target }}
    >
      <FlexWidget style={styles.words}>
        <TextWidget text={title} maxLines={1} truncate="END" style={textStyle} />
      </FlexWidget>
      <ImageWidget
        image={require('../../../assets/widget/yuzu.png')}
        imageWidth={22}
        imageHeight={22}
        style={styles.yuzu}
      />
      <TextWidget text={String(fruit)} style={textStyle} />
    </FlexWidget>
  );
}

type RowProps = { task: SnapshotTask; day: SnapshotDay; height: number; colours: Palette };

function Row({ task: { id, title, detail }, day, height, colours }: RowProps) {
  return (
    <FlexWidget
      clickAction={TICK_ACTION}
      clickActionData={{ taskId: id, day: day.date }}
      accessibilityLabel={t('widgets.tick', { task: joinDetails(title, detail) })}
      style={{ ...styles.row, height }}
    >
      <FlexWidget style={{ ...styles.checkbox, borderColor: colours.outline }} />
      <FlexWidget style={styles.words}>
        <TextWidget
          text={title}
          maxLines={1}
          truncate="END"
          style={{ ...styles.title, color: colours.text }}
        />
        {detail !== '' && (
          <TextWidget
            text={detail}
            maxLines={1}
            truncate="END"
            style={{ ...styles.detail, color: colours.soft }}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

type RestingProps = { message: string; showsMiso: boolean; colours: Palette };

function Resting({ message, showsMiso, colours }: RestingProps) {
  return (
    <FlexWidget clickAction="OPEN_APP" accessibilityLabel={message} style={styles.resting}>
      {showsMiso && (
        <ImageWidget
          image={require('../../../assets/widget/resting.png')}
          imageWidth={180}
          imageHeight={90}
        />
      )}
      <TextWidget
        text={message}
        style={{ ...styles.title, textAlign: 'center', color: colours.soft }}
      />
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    padding: PADDING,
    borderRadius: metrics.cardRadius,
  },
  row: {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    borderRadius: metrics.fieldRadius,
  },
  words: { flex: 1, width: 0 },
  headingText: { fontFamily: typefaces.bold, fontSize: 16 },
  yuzu: { marginHorizontal: 4 },
  checkbox: { width: 24, height: 24, marginRight: metrics.gap, borderWidth: 1.5, borderRadius: 9 },
  title: { fontFamily: typefaces.semibold, fontSize: 15 },
  detail: { fontFamily: typefaces.medium, fontSize: 13 },
  resting: {
    flex: 1,
    width: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
} as const;
