// The oldest pending request, over any screen. Dismissing it denies it.

import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useHomeLayout } from '../../hooks/useHomeLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { PendingRequest } from '../../services/agents/types';
import {
  selectBannerRequests,
  selectIsBannerShown,
} from '../../store/agents/agentSelectors';
import { dismissRequest } from '../../store/agents/decisionThunks';
import { SPACE } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { RequestCard } from './approval/RequestCard';
import { SwipeToDismiss } from './approval/SwipeToDismiss';

interface Props {
  onOpenConversation: (sessionId: string) => void;
}

interface RequestBannerProps extends Props {
  request: PendingRequest;
  queueLength: number;
}

const PORTRAIT_HEIGHT_FRACTION = 0.55;

function RequestBanner({
  request,
  queueLength,
  onOpenConversation,
}: RequestBannerProps) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const layout = useHomeLayout();
  const handleDismiss = () => dispatch(dismissRequest(request.key));

  useBackHandler(true, handleDismiss);
  useEffect(() => {
    // The keyboard would cover the banner.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`Input needed: ${request.tool}`);
  }, [request.tool]);

  const position = {
    width: layout.columnWidth,
    right: insets.right + layout.columnMargin,
    bottom: insets.bottom + SPACE.md,
  };
  return (
    <View
      role="alert"
      style={[styles.banner, position]}
      testID="approval-banner"
    >
      <SwipeToDismiss onDismiss={handleDismiss}>
        <RequestCard
          request={request}
          queueLength={queueLength}
          maxHeight={
            layout.isLandscape
              ? height - insets.top - SPACE.md - position.bottom
              : height * PORTRAIT_HEIGHT_FRACTION
          }
          answerableText="Closing this or leaving the app denies it."
          headerActions={
            <>
              <IconButton
                label="Open conversation"
                icon={MessageSquareText}
                onPress={() => onOpenConversation(request.sessionId)}
              />
              <IconButton
                label={
                  request.actionable && !request.isSent
                    ? 'Close and deny'
                    : 'Close request'
                }
                icon={X}
                onPress={handleDismiss}
              />
            </>
          }
        />
      </SwipeToDismiss>
    </View>
  );
}

export function ApprovalBanner({ onOpenConversation }: Props) {
  const requests = useAppSelector(selectBannerRequests);
  const isShown = useAppSelector(selectIsBannerShown);
  const [request] = requests;
  if (request === undefined || !isShown) return null;
  return (
    <RequestBanner
      key={request.key}
      request={request}
      queueLength={requests.length}
      onOpenConversation={onOpenConversation}
    />
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute' },
});
