// The title above a project's card, with the button that deletes the project.

import { StyleSheet, View } from 'react-native';

import type { ArchivedProject } from '../../services/history/types';
import { SPACE } from '../../theme/tokens';
import { formatProject } from '../agents/sessionLabels';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface Props {
  project: ArchivedProject;
  onDelete: (project: ArchivedProject) => void;
}

export function ProjectHeader({ project, onDelete }: Props) {
  const name = formatProject(project.name);
  return (
    <View style={styles.header}>
      <AppText
        variant="sectionTitle"
        color="textMuted"
        role="heading"
        numberOfLines={2}
        style={styles.name}
        testID="history-project"
      >
        {name}
      </AppText>
      <Touchable
        label={`Delete project ${name}`}
        onPress={() => onDelete(project)}
        style={styles.button}
      >
        <AppText variant="footnote" color="danger">
          Delete project
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.md,
    paddingLeft: SPACE.lg,
  },
  name: { flex: 1 },
  button: {
    maxWidth: '50%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
});
