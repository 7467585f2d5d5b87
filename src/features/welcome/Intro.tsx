import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { announce } from '../../components/announce';
import { useAppearance } from '../../components/appearance';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useAndroidBack } from '../../components/useAndroidBack';
import { metrics } from '../../theme';
import { Dots } from './Dots';
import { CARDS, IntroCard } from './IntroCard';

type Props = { onFinished: () => void };

/** Three cards, turned by a swipe or by Next. */
export function Intro({ onFinished }: Props) {
  const { t } = useTranslation();
  const { reducedMotion } = useAppearance();
  const width = Math.min(useWindowDimensions().width, metrics.column);
  const pager = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(0);

  function turnTo(index: number) {
    const name = CARDS[index];
    if (!name) return onFinished();
    setCurrent(index);
    pager.current?.scrollTo({ x: index * width, animated: !reducedMotion });
    // A screen reader stays on Next, so it would not notice the new card.
    announce(`${t(`welcome.cards.${name}.title`)}. ${t(`welcome.cards.${name}.body`)}`);
  }

  // Only passing halfway counts, or the start of a slide would take back the tap that began it.
  const nearest = useRef(0);
  function followScroll(offset: number) {
    const index = Math.round(offset / width);
    if (index !== nearest.current) setCurrent(index);
    nearest.current = index;
  }

  useAndroidBack(current > 0, () => turnTo(current - 1));

  return (
    <Page
      footer={
        <>
          <Dots current={current} total={CARDS.length} />
          <Button
            kind="main"
            label={t('welcome.next')}
            repeats={current < CARDS.length - 1}
            onPress={() => turnTo(current + 1)}
          />
          <Button kind="link" label={t('common.skip')} onPress={onFinished} />
        </>
      }
    >
      <View style={styles.wordmark}>
        <Text variant="wordmark" centred>
          {t('common.wordmark')}
        </Text>
      </View>
      <ScrollView
        ref={pager}
        testID="welcome-cards"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.x)}
        onContentSizeChange={() => pager.current?.scrollTo({ x: current * width, animated: false })}
        style={styles.pager}
      >
        {CARDS.map((name, index) => (
          <IntroCard key={name} name={name} width={width} inView={index === current} />
        ))}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexGrow: 1, justifyContent: 'center' },
  pager: { flexGrow: 1.5, marginHorizontal: -metrics.margin },
});
