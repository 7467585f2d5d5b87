import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Feather from 'lucide-react-native/icons/feather';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListTree from 'lucide-react-native/icons/list-tree';
import Mic from 'lucide-react-native/icons/mic';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Square from 'lucide-react-native/icons/square';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import type { Colour } from '../theme';
import { useColours } from './appearance';

const GLYPHS = {
  basket: ShoppingBasket,
  battery: BatteryMedium,
  bell: Bell,
  calendar: CalendarDays,
  calendarHeart: CalendarHeart,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  clock: Clock,
  close: X,
  download: Download,
  ellipsis: Ellipsis,
  eraser: Eraser,
  feather: Feather,
  gauge: Gauge,
  heart: Heart,
  layers: Layers,
  mic: Mic,
  minus: Minus,
  moon: Moon,
  pause: Pause,
  pencil: Pencil,
  play: Play,
  plus: Plus,
  repeat: Repeat,
  restore: ArchiveRestore,
  rotateCcw: RotateCcw,
  search: Search,
  select: ListChecks,
  settings: Settings,
  share: Share,
  shield: ShieldCheck,
  sliders: SlidersHorizontal,
  smile: Smile,
  sparkles: Sparkles,
  sprout: Sprout,
  square: Square,
  steps: ListTree,
  sun: Sun,
  sunrise: Sunrise,
  timer: Timer,
  toTop: ArrowUpToLine,
  trash: Trash,
  undo: Undo2,
  wind: Wind,
};

export type IconName = keyof typeof GLYPHS;

type Props = { name: IconName; colour?: Colour; size?: number };

export function Icon({ name, colour = 'accent', size = 18 }: Props) {
  const Glyph = GLYPHS[name];
  return <Glyph color={useColours()[colour]} size={size} aria-hidden />;
}
