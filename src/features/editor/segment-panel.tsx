import type { ReactElement } from 'react';

import {
  type TimelineContext,
  useSegmentSelection,
} from '@/features/timeline/use-segment-selection';

import type { SegmentToolId } from './editor-store';
import { FitPanel } from './fit-panel';
import { SpeedPanel } from './speed-panel';
import { VolumePanel } from './volume-panel';

/** The panel of a tool that edits the selected segment. */
export function SegmentPanel({
  toolId,
  ...context
}: TimelineContext & { toolId: SegmentToolId }): ReactElement | null {
  const { selected, dispatchAndSelect } = useSegmentSelection(context);
  if (!selected) return null;
  const segmentId = selected.segment.id;
  const target = { projectId: context.project.id, segment: selected.segment };
  switch (toolId) {
    case 'speed':
      return (
        <SpeedPanel
          {...target}
          onSelect={(speed) =>
            dispatchAndSelect({ type: 'setSegmentSpeed', segmentId, speed }, segmentId)
          }
        />
      );
    case 'volume':
      return <VolumePanel key={segmentId} {...target} />;
    case 'fit':
      return <FitPanel {...target} />;
  }
}
