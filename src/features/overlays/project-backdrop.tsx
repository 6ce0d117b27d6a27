import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { StoredImage } from '@/components/stored-image';
import type { Project } from '@/domain/records';
import { findFirstThumbnailUri } from '@/domain/thumbnails';

interface ProjectBackdropProps {
  project: Project;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The thumbnail of the first segment, behind the sample of an overlay. */
export function ProjectBackdrop({ project, ...imageProps }: ProjectBackdropProps): ReactElement {
  const rotation = project.edit.segments.at(0)?.rotation;
  return <StoredImage path={findFirstThumbnailUri(project)} rotation={rotation} {...imageProps} />;
}
