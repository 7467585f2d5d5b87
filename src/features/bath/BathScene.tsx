import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../components/appearance';
import { depthFor } from './depth';
import { Backdrop } from './scene/Backdrop';
import { BathingMiso } from './scene/BathingMiso';
import { DroppedYuzu } from './scene/DroppedYuzu';
import { Ripple } from './scene/Ripple';
import { placeFruit, type Spot } from './scene/spots';
import { percent, STAGE } from './scene/stage';
import { StageSvg } from './scene/StageSvg';
import { Steam } from './scene/Steam';
import { Tub } from './scene/Tub';
import { NearWater, Water } from './scene/Water';

/** The part of the stage that each framing shows. */
const FRAMES = {
  whole: { x: 0, y: 0, ...STAGE },
  card: { x: 0, y: 14, width: STAGE.width, height: 170 },
  portrait: { x: 78, y: 0, width: STAGE.height, height: STAGE.height },
};

type BathSceneProps = { fruitCount: number; framing: keyof typeof FRAMES };

/** Miso's bath. Whatever moves is a view of its own, so no drawing is redrawn in a frame. */
export function BathScene({ fruitCount, framing }: BathSceneProps) {
  const { reducedMotion } = useAppearance();
  const countBefore = useCountBefore(fruitCount);
  const depth = depthFor(fruitCount);
  const frame = FRAMES[framing];
  const stage = {
    left: percent(-frame.x, frame.width),
    top: percent(-frame.y, frame.height),
    width: percent(STAGE.width, frame.width),
    height: percent(STAGE.height, frame.height),
  };

  const fruit = placeFruit(fruitCount).map((yuzu) => ({ ...yuzu, isNew: yuzu.nth > countBefore }));
  const landing = reducedMotion ? [] : fruit.filter(({ isNew }) => isNew);
  const fruitAt = (place: Spot['place']) =>
    fruit
      .filter(({ spot }) => spot.place === place)
      .map(({ nth, spot, isNew }) => <DroppedYuzu key={nth} spot={spot} isNew={isNew} />);

  return (
    <View aria-hidden style={[styles.frame, { aspectRatio: frame.width / frame.height }]}>
      <View style={[styles.stage, stage]}>
        <StageSvg>
          <Backdrop />
          <Tub />
          <Water depth={depth} />
        </StageSvg>
        <Steam />
        {fruitAt('far')}
        <BathingMiso depth={depth}>{fruitAt('head')}</BathingMiso>
        <StageSvg>
          <NearWater depth={depth} />
        </StageSvg>
        {landing.map(({ nth, spot }) => (
          <Ripple key={nth} spot={spot} />
        ))}
        {fruitAt('near')}
      </View>
    </View>
  );
}

/** The count before its last change, which at first is the count itself. */
function useCountBefore(count: number) {
  const [counts, setCounts] = useState({ before: count, now: count });
  if (count !== counts.now) setCounts({ before: counts.now, now: count });
  return counts.before;
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', pointerEvents: 'none' },
  stage: { position: 'absolute' },
});
