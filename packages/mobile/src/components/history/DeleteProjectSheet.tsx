// Asks before deleting every finished session of a project.

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ArchivedProject } from '../../services/history/types';
import { deleteProject } from '../../store/history/historyThunks';
import { formatProject } from '../agents/sessionLabels';
import { ConfirmSheet } from '../common/ConfirmSheet';
import type { SheetVisibility } from '../common/Sheet';
import { formatSessionCount } from './historyText';

interface Props extends SheetVisibility {
  project: ArchivedProject;
}

export function DeleteProjectSheet({ project, ...visibility }: Props) {
  const dispatch = useAppDispatch();
  const isSyncEnabled = useAppSelector(state => state.settings.syncEnabled);
  const devices = isSyncEnabled ? 'all your synced devices' : 'this phone';
  return (
    <ConfirmSheet
      {...visibility}
      title={`Delete ${formatProject(project.name)}?`}
      message={`This deletes ${formatSessionCount(project.sessionCount)} from ${devices}, and cannot be undone. Nothing on your computer changes.`}
      confirmLabel="Delete project"
      onConfirm={() => void dispatch(deleteProject(project.name))}
    />
  );
}
