import { Drawing } from './Drawing';
import { Yuzu } from './Yuzu';

type YuzuArtProps = { size: number };

export function YuzuArt({ size }: YuzuArtProps) {
  return (
    <Drawing width={size} height={size} viewBox="-14 -17 28 29">
      <Yuzu />
    </Drawing>
  );
}
