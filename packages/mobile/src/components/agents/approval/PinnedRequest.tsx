// A session's pending request, pinned above its conversation.

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppSelector } from '../../../hooks/useStore';
import { selectRequests } from '../../../store/agents/agentSelectors';
import { SPACE } from '../../../theme/tokens';
import { RequestCard } from './RequestCard';

interface Props {
  sessionId: string;
}

const MAX_HEIGHT = 340;
const MAX_HEIGHT_FRACTION = 0.7;

export function PinnedRequest({ sessionId }: Props) {
  const { height } = useWindowDimensions();
  const requests = useAppSelector(selectRequests).filter(
    request => request.sessionId === sessionId
  );
  // One that only the computer can answer must not block the others.
  const request = requests.find(({ actionable }) => actionable) ?? requests[0];
  if (request === undefined) return null;
  return (
    <View style={styles.container} role="alert" testID="pinned-request">
      <RequestCard
        key={request.key}
        request={request}
        queueLength={requests.length}
        maxHeight={Math.min(MAX_HEIGHT, height * MAX_HEIGHT_FRACTION)}
        answerableText="The agent waits for your answer."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
