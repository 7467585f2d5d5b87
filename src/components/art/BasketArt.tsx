import { Drawing } from './Drawing';
import { WovenBasket } from './WovenBasket';
import { Yuzu } from './Yuzu';

type BasketArtProps = { size: number };

export function BasketArt({ size }: BasketArtProps) {
  return (
    <Drawing width={size} height={size} viewBox="0 0 100 100">
      <WovenBasket>
        <Yuzu x={31} y={46} tilt={-16} scale={1.25} />
        <Yuzu x={69} y={46} tilt={20} scale={1.2} />
        <Yuzu x={50} y={41} scale={1.35} />
      </WovenBasket>
    </Drawing>
  );
}
