// A session's state icon, project and activity, greyed while it is stale.

import { StyleSheet, View } from 'react-native';

import type { LiveSession } from '../../store/agents/agentsSlice';
import { AppText } from '../common/AppText';
import { formatActivity, formatProject, SESSION_STATES } from './sessionLabels';
import { TintedIcon } from './TintedIcon';

interface Props {
  session: LiveSession;
  detail?: string;
}

export function SessionSummary({ session, detail }: Props) {
  const { icon, color } = SESSION_STATES[session.state];
  return (
    <>
      <TintedIcon icon={icon} color={session.isStale ? 'textMuted' : color} />
      <View style={styles.labels}>
        <AppText
          variant="label"
          color={session.isStale ? 'textMuted' : 'text'}
          numberOfLines={1}
        >
          {formatProject(session.project)}
        </AppText>
        <AppText variant="footnote" color="textMuted" numberOfLines={2}>
          {formatActivity(session)}
        </AppText>
        {detail !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
});
