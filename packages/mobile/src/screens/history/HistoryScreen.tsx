// Finished sessions by project, newest first.

import { useState } from 'react';

import { Screen } from '../../components/common/Screen';
import { DeleteProjectSheet } from '../../components/history/DeleteProjectSheet';
import { HistoryList } from '../../components/history/HistoryList';
import { HistoryPlaceholder } from '../../components/history/HistoryPlaceholder';
import { UndoDeleteBar } from '../../components/history/UndoDeleteBar';
import { useArchivePage } from '../../hooks/useArchivePage';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import type { ArchivedProject } from '../../services/history/types';

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const retentionDays = useAppSelector(state => state.settings.retentionDays);
  const { state, loadMoreProjects, loadMoreSessions, retryLoad } =
    useArchivePage();
  // It stays set after the sheet closes, so that the text lasts as it slides out.
  const [projectToDelete, setProjectToDelete] = useState<ArchivedProject>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSession(sessionId: string) {
    navigation.navigate('Conversation', { sessionId, isReadOnly: true });
  }

  function confirmProjectDelete(project: ArchivedProject) {
    setProjectToDelete(project);
    setIsSheetOpen(true);
  }

  return (
    <Screen
      title="History"
      subtitle={
        retentionDays === null ? undefined : `Kept for ${retentionDays} days`
      }
      isScrollable={false}
    >
      {state.phase === 'loaded' && state.page.projects.length > 0 ? (
        <HistoryList
          projects={state.page.projects}
          onOpenSession={openSession}
          onShowOlder={loadMoreSessions}
          onDeleteProject={confirmProjectDelete}
          onEndReached={loadMoreProjects}
        />
      ) : (
        <HistoryPlaceholder state={state} onRetry={retryLoad} />
      )}
      <UndoDeleteBar />
      {projectToDelete && (
        <DeleteProjectSheet
          project={projectToDelete}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
