// What History shows while it has no list: loading, an error, or nothing yet.

import { ScrollView, StyleSheet } from 'react-native';

import type { ArchiveState } from '../../hooks/useArchivePage';
import { STORAGE_MESSAGES } from '../../store/history/storageMessages';
import { SPACE } from '../../theme/tokens';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface Props {
  state: ArchiveState;
  onRetry: () => void;
}

export function HistoryPlaceholder({ state, onRetry }: Props) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {state.phase === 'loading' && <EmptyState title="Loading history" />}
      {state.phase === 'loaded' && (
        <EmptyState
          title="No finished sessions"
          message="When an agent finishes, its conversation is kept here, by project."
        />
      )}
      {state.phase === 'failed' && (
        <EmptyState
          title="History cannot be opened"
          message={STORAGE_MESSAGES[state.errorCode]}
          expression="worried"
        >
          <Button label="Try again" onPress={onRetry} style={styles.button} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
  button: { marginTop: SPACE.sm },
});
