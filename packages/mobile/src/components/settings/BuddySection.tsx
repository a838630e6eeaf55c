// The buddy and what it does, in Settings.

import Puzzle from 'lucide-react-native/icons/puzzle';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Smile from 'lucide-react-native/icons/smile';
import { useState } from 'react';

import { BUDDIES } from '../../buddies';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectSettings,
  updateSettings,
} from '../../store/settings/settingsSlice';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { BuddyPickerSheet } from '../pet/BuddyPickerSheet';

export function BuddySection() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Section title="Companion">
        <Row
          title="Buddy"
          value={BUDDIES[settings.buddyId].name}
          leading={<IconTile icon={Smile} />}
          onPress={() => setIsPickerOpen(true)}
        />
        <SwitchRow
          title="Pastimes"
          subtitle="Plays by itself when all is quiet"
          leading={<IconTile icon={Puzzle} />}
          value={settings.pastimesEnabled}
          onChange={pastimesEnabled =>
            dispatch(updateSettings({ pastimesEnabled }))
          }
        />
        <SwitchRow
          title="Reaction sounds"
          subtitle="Its voice, at your media volume"
          leading={<IconTile icon={Volume2} />}
          value={settings.reactionSounds}
          onChange={reactionSounds =>
            dispatch(updateSettings({ reactionSounds }))
          }
        />
      </Section>
      <BuddyPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
