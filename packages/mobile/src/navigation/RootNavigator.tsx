// The screens, then the sheets above them, then the approval banner above both.

import {
  type InitialState,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { StatusBar } from 'react-native';

import { ApprovalBanner } from '../components/agents/ApprovalBanner';
import { SheetHost } from '../components/common/SheetHost';
import { ThemeProvider, useTheme } from '../context/ThemeContext';
import { useAppSelector } from '../hooks/useStore';
import { selectIsLockedOnDrive } from '../store/drive/driveSlice';
import { NAVIGATION_THEMES } from './navigationTheme';
import { RootStack } from './RootStack';
import type { StackParams } from './routes';

interface Props {
  initialState?: InitialState;
}

export function RootNavigator({ initialState }: Props) {
  const navigation = useNavigationContainerRef<StackParams>();
  const { scheme } = useTheme();
  const isHomeFocused = useAppSelector(state => state.system.isHomeFocused);
  const mustShowHome = useAppSelector(selectIsLockedOnDrive);
  const screenScheme = isHomeFocused ? 'dark' : scheme;

  // A screen that was opened at a red light closes when the car moves again.
  useEffect(() => {
    if (mustShowHome && navigation.canGoBack()) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [mustShowHome, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      theme={NAVIGATION_THEMES[scheme]}
    >
      <StatusBar
        barStyle={screenScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SheetHost>
        <RootStack />
      </SheetHost>
      <ThemeProvider scheme={screenScheme}>
        <ApprovalBanner
          onOpenConversation={sessionId =>
            navigation.navigate('Conversation', { sessionId })
          }
        />
      </ThemeProvider>
    </NavigationContainer>
  );
}
