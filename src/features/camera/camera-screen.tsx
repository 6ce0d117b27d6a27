import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/services';
import { useRecords } from '@/store/use-records';

import { AccessExplanation } from './access-explanation';
import { CaptureView } from './capture-view';
import { useCameraAccess } from './use-camera-access';

/**
 * Records into the project `projectId`, or into a new one without that parameter. With
 * `retakeSegmentId`, it retakes that segment and returns to the Editor.
 */
export function CameraScreen(): ReactElement {
  const params = useLocalSearchParams<{ projectId?: string; retakeSegmentId?: string }>();
  const { createId } = useServices();
  const [projectId] = useState(() => params.projectId ?? createId());
  const { closeScreen } = useScreenNavigation();
  const permissions = useCameraAccess();

  // A restored route then continues this project.
  const router = useRouter();
  const isStored = useRecords(({ projects }) => projects.some(({ id }) => id === projectId));
  const needsParam = isStored && params.projectId === undefined;
  useFocusEffect(
    useCallback(() => {
      if (needsParam) router.setParams({ projectId });
    }, [needsParam, projectId, router]),
  );

  if (permissions?.camera.isGranted && permissions.microphone.isGranted) {
    return <CaptureView projectId={projectId} retakeSegmentId={params.retakeSegmentId} />;
  }
  return (
    <Screen isAlwaysDark>
      <ScreenHeader title="Camera" onBack={closeScreen} />
      {permissions && <AccessExplanation permissions={permissions} />}
    </Screen>
  );
}
