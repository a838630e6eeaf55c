// Home: the pet on a dark stage, with the dashboard or the agents beside it.

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { DriveUnavailableSheet } from '../../components/home/DriveUnavailableSheet';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomePanel } from '../../components/home/HomePanel';
import { HomeStage } from '../../components/home/HomeStage';
import { HomeStatus } from '../../components/home/HomeStatus';
import { BuddyPickerSheet } from '../../components/pet/BuddyPickerSheet';
import { PetStage } from '../../components/pet/PetStage';
import { SoundscapeSheet } from '../../components/sound/SoundscapeSheet';
import { useRuntime } from '../../context/RuntimeContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { observeStore } from '../../store/observeStore';
import {
  selectIsForeground,
  setHomeFocused,
} from '../../store/system/systemSlice';

type SheetName = 'sounds' | 'buddies' | 'driveUnavailable';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const dispatch = useAppDispatch();
  const { store } = useRuntime();
  const isFocused = useIsFocused();
  const isVisible = useAppSelector(selectIsForeground) && isFocused;
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  useEffect(() => {
    if (!isFocused) return undefined;
    dispatch(setHomeFocused(true));
    return () => void dispatch(setHomeFocused(false));
  }, [dispatch, isFocused]);

  // A sheet neither dims nor drifts, and the screen can stay on all night.
  useEffect(
    () =>
      observeStore(
        store,
        state => state.pet.isIdleTimedOut,
        isIdleTimedOut => {
          if (isIdleTimedOut) setOpenSheet(null);
        }
      ),
    [store]
  );

  const closeSheet = () => setOpenSheet(null);
  const explainDrive = () => setOpenSheet('driveUnavailable');
  const openAgents = () => navigation.navigate('Agents');
  const openConversation = useCallback(
    (sessionId: string) => navigation.navigate('Conversation', { sessionId }),
    [navigation]
  );

  return (
    <>
      <ThemeProvider scheme="dark">
        <HomeStage
          isVisible={isVisible}
          header={
            <HomeHeader
              onExplainDrive={explainDrive}
              onOpenSounds={() => setOpenSheet('sounds')}
              onOpenAgents={openAgents}
              onOpenSettings={() => navigation.navigate('Settings')}
            />
          }
          pet={
            <>
              <PetStage
                isVisible={isVisible}
                onLongPress={() => setOpenSheet('buddies')}
              />
              <HomeStatus />
            </>
          }
          panel={
            <HomePanel
              isVisible={isVisible}
              onExplainDrive={explainDrive}
              onOpenAgents={openAgents}
              onOpenConversation={openConversation}
            />
          }
        />
      </ThemeProvider>
      <SoundscapeSheet isOpen={openSheet === 'sounds'} onClose={closeSheet} />
      <BuddyPickerSheet isOpen={openSheet === 'buddies'} onClose={closeSheet} />
      <DriveUnavailableSheet
        isOpen={openSheet === 'driveUnavailable'}
        onClose={closeSheet}
      />
    </>
  );
}
