import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Sheet, SheetItem } from '@/components/sheet';
import { type CopySize, MAX_COPY_BYTE_COUNTS } from '@/domain/copy-sizes';
import { usePalette } from '@/hooks/use-palette';
import { formatByteCount } from '@/utils/format';

import { CopyProgress } from './copy-progress';
import { SIZE_LABELS, type SizeChoice, type VideoSize } from './use-size-choice';
import { useVideoDetails } from './use-video-details';

const SIZE_OPTIONS: { size: VideoSize; icon: LucideIcon; description: string }[] = [
  { size: 'full', icon: Sparkles, description: 'Always kept in Takelet' },
  { size: 'email', icon: Mail, description: 'Fits a 25 MB message' },
  { size: 'small', icon: MessageCircle, description: 'Quick to send' },
];

interface SizeSheetProps {
  choice: SizeChoice;
  onClose(): void;
}

/** Chooses the size that Save and Share use, and makes the smaller copy if one is needed. */
export function SizeSheet({ choice, onClose }: SizeSheetProps): ReactElement {
  const palette = usePalette();
  const { videoUri } = choice.video;
  const byteCount = useVideoDetails(videoUri)?.byteCount;
  const [pendingSize, setPendingSize] = useState<CopySize | null>(null);
  const isWithinLimit = (size: CopySize): boolean =>
    byteCount !== undefined && byteCount <= MAX_COPY_BYTE_COUNTS[size];

  function completeChoice(size: VideoSize, path: string): void {
    choice.selectSize(size, path);
    onClose();
  }

  function describeOption(size: VideoSize, description: string): string {
    if (size === 'full') {
      return byteCount === undefined
        ? description
        : `${formatByteCount(byteCount)} · ${description}`;
    }
    const limit = formatByteCount(MAX_COPY_BYTE_COUNTS[size]);
    return `Up to ${limit} · ${isWithinLimit(size) ? 'This video already fits' : description}`;
  }

  if (pendingSize !== null) {
    return (
      <Sheet key="progress" title="Making a smaller copy" onClose={onClose}>
        <CopyProgress
          videoUri={videoUri}
          maxByteCount={MAX_COPY_BYTE_COUNTS[pendingSize]}
          onFinished={(path) => completeChoice(pendingSize, path)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="Size to save and share" onClose={onClose}>
      <View role="radiogroup" aria-label="Size">
        {SIZE_OPTIONS.map(({ size, icon, description }) => (
          <SheetItem
            key={size}
            role="radio"
            aria-checked={size === choice.size}
            icon={icon}
            label={SIZE_LABELS[size]}
            detail={describeOption(size, description)}
            testID={`size-${size}`}
            onPress={() =>
              size === 'full' || isWithinLimit(size)
                ? completeChoice(size, videoUri)
                : setPendingSize(size)
            }>
            {size === choice.size && <Check size={20} color={palette.accent} />}
          </SheetItem>
        ))}
      </View>
    </Sheet>
  );
}
