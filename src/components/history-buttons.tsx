import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveInHistory } from '@/domain/history';
import { stepHistory } from '@/store/edit-actions';
import { useHistory, useRecordStore } from '@/store/use-records';

import { IconButton } from './icon-button';

const BUTTONS = [
  { direction: -1, icon: Undo2, label: 'Undo', testID: 'edit-undo-button' },
  { direction: 1, icon: Redo2, label: 'Redo', testID: 'edit-redo-button' },
] as const;

/** Undo and Redo for every edit of the project `projectId`. */
export function HistoryButtons({ projectId }: { projectId: string }): ReactElement {
  const store = useRecordStore();
  const history = useHistory(projectId);
  return (
    <View style={styles.row}>
      {BUTTONS.map(({ direction, ...buttonProps }) => (
        <IconButton
          key={direction}
          {...buttonProps}
          disabled={!history || !moveInHistory(history, direction)}
          onPress={() => stepHistory(store, projectId, direction)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
