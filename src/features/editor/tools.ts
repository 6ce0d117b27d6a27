import type { LucideIcon } from 'lucide-react-native';
import Blend from 'lucide-react-native/icons/blend';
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
  split: 'Split',
  motion: 'Motion',
  music: 'Music',
  stickers: 'Stickers',
  text: 'Text',
  animated: 'Animated',
  clip: 'Edit Clip',
  layers: 'Layers',
};

export const TOOL_TABS: readonly { toolId: ToolId; icon: LucideIcon }[] = [
  { toolId: 'filters', icon: Blend },
  { toolId: 'frames', icon: Frame },
  { toolId: 'styles', icon: Palette },
  { toolId: 'split', icon: LayoutGrid },
  { toolId: 'motion', icon: Orbit },
  { toolId: 'music', icon: Music },
  { toolId: 'stickers', icon: Sticker },
  { toolId: 'text', icon: Type },
  { toolId: 'animated', icon: Sparkles },
];
