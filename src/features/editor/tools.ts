import type { LucideIcon } from 'lucide-react-native';
import Blend from 'lucide-react-native/icons/blend';
import Film from 'lucide-react-native/icons/film';
import Frame from 'lucide-react-native/icons/frame';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Music from 'lucide-react-native/icons/music';
import Orbit from 'lucide-react-native/icons/orbit';
import Palette from 'lucide-react-native/icons/palette';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sticker from 'lucide-react-native/icons/sticker';
import Type from 'lucide-react-native/icons/type';

import type { ToolId } from './editor-store';

export const TOOL_NAMES: Record<ToolId, string> = {
  filters: 'Filters',
  frames: 'Frames',
  styles: 'Styles',
  split: 'Split Screen',
  motion: 'Motion',
  music: 'Music',
  stickers: 'Stickers',
  text: 'Text',
  animated: 'Animated',
  clips: 'Clips',
  speed: 'Speed',
  volume: 'Volume',
  fit: 'Fit',
  layers: 'Layers',
};

export const TOOL_TABS: readonly { toolId: ToolId; icon: LucideIcon }[] = [
  { toolId: 'clips', icon: Film },
  { toolId: 'text', icon: Type },
  { toolId: 'music', icon: Music },
  { toolId: 'filters', icon: Blend },
  { toolId: 'stickers', icon: Sticker },
  { toolId: 'frames', icon: Frame },
  { toolId: 'styles', icon: Palette },
  { toolId: 'split', icon: LayoutGrid },
  { toolId: 'motion', icon: Orbit },
  { toolId: 'animated', icon: Sparkles },
];
