import type { LucideIcon } from 'lucide-react-native';
import Anvil from 'lucide-react-native/icons/anvil';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Balloon from 'lucide-react-native/icons/balloon';
import Bell from 'lucide-react-native/icons/bell';
import Bird from 'lucide-react-native/icons/bird';
import Bomb from 'lucide-react-native/icons/bomb';
import Bubbles from 'lucide-react-native/icons/bubbles';
import CarFront from 'lucide-react-native/icons/car-front';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Drama from 'lucide-react-native/icons/drama';
import Droplets from 'lucide-react-native/icons/droplets';
import Drum from 'lucide-react-native/icons/drum';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Footprints from 'lucide-react-native/icons/footprints';
import Ghost from 'lucide-react-native/icons/ghost';
import Hammer from 'lucide-react-native/icons/hammer';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Rat from 'lucide-react-native/icons/rat';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

const ICONS_BY_SOUND_ID: Partial<Record<string, LucideIcon>> = {
  pop: Balloon,
  boing: Rabbit,
  whoosh: Wind,
  'slide-up': TrendingUp,
  'slide-down': TrendingDown,
  bonk: Hammer,
  thud: Anvil,
  splat: EggFried,
  splash: Droplets,
  bubbles: Bubbles,
  squeak: Rat,
  honk: CarFront,
  zap: Zap,
  boom: Bomb,
  knock: DoorClosed,
  footsteps: Footprints,
  ding: Bell,
  birds: Bird,
  sparkle: WandSparkles,
  'ta-da': PartyPopper,
  'oh-no': HeartCrack,
  'drum-roll': Drum,
  punchline: Drama,
  suspense: Ghost,
};

export function getSoundIcon(soundId: string): LucideIcon {
  return ICONS_BY_SOUND_ID[soundId] ?? AudioLines;
}
