// Decides what the pet performs, from its activity, the road and touches.

import { createNanoEvents } from 'nanoevents';

import { BUDDIES, DEFAULT_BUDDY_ID } from '../../buddies';
import {
  type OUTCOME_CLIPS,
  WORK_CLIPS,
} from '../../buddies/sharedClips/deskClips';
import type { VoiceCue, VoiceLine } from '../../buddies/voiceTypes';
import type { Device } from '../../device';
import { type ActivityState, getActivityPlayback } from './activityPlayback';
import { createClipPlayer } from './clipPlayer';
import { createIdleController } from './idleController';
import type { PetActivity } from './petActivity';
import { getLabels } from './petLabels';
import { createRandomPicker } from './randomPicker';
import { createReactionController } from './reactionController';
import { createRoadHistory } from './roadHistory';
import { createTouchController } from './touchController';
import { getTransition } from './transitions';
import type { DriveEvent, DriveTelemetry } from '../drive/types';
import type { PetContext, PetPresentation } from './types';

interface DirectorEvents {
  presentation: (presentation: PetPresentation) => void;
  speech: (line: VoiceLine) => void;
}

interface Voice {
  playLine(line: VoiceLine, options: { interrupt: boolean }): boolean;
}

/** A change this soon after a return happened in the background, and is not acted. */
const RESUME_GRACE_MS = 500;

const INITIAL_CONTEXT: PetContext = {
  buddy: BUDDIES[DEFAULT_BUDDY_ID],
  activity: 'idle',
  isDrowsy: false,
  isDriveConfirmed: false,
  isForeground: false,
  arePastimesAllowed: false,
  isVoiceEnabled: false,
};

function isDeskActivity(activity: PetActivity): boolean {
  return activity === 'idle' || activity in WORK_CLIPS;
}

export function createPetDirector({ clock, getRandom }: Device, voice: Voice) {
  const events = createNanoEvents<DirectorEvents>();
  const picker = createRandomPicker(getRandom);
  const roadHistory = createRoadHistory();
  let context = INITIAL_CONTEXT;
  let activityState: ActivityState = context.activity;
  let resumedAtMs = -Infinity;

  const initialPlayback = getActivityPlayback(context.buddy, activityState);
  const player = createClipPlayer(
    clock,
    {
      buddy: context.buddy,
      hasWheel: false,
      playback: initialPlayback,
      labels: initialPlayback.labels,
    },
    presentation => events.emit('presentation', presentation)
  );
  const dependencies = {
    clock,
    player,
    picker,
    getContext: () => context,
    playVoice,
    updateBase,
  };
  const reactions = createReactionController(dependencies, roadHistory);
  const touch = createTouchController(dependencies);
  const idle = createIdleController(dependencies, canFidget);

  function playVoice(cue: VoiceCue): void {
    if (!context.isVoiceEnabled) return;
    const line = picker.pickVariant(context.buddy.voicePack[cue]);
    const isPlaying = voice.playLine(line, { interrupt: cue !== 'murmur' });
    if (isPlaying) events.emit('speech', line);
  }

  function getActivityState(): ActivityState {
    if (context.isDrowsy) return 'drowsy';
    return context.activity === 'cruising'
      ? roadHistory.getMood(clock.getMonotonicMs())
      : context.activity;
  }

  function getOverridingPlayback() {
    return reactions.getPlayback() ?? touch.getPlayback() ?? idle.getPlayback();
  }

  function canFidget(): boolean {
    const isOccupied = activityState === 'drowsy' || activityState === 'rough';
    return (
      !isOccupied && !getOverridingPlayback() && player.getOneShot() === null
    );
  }

  function updateBase(): void {
    const { buddy, activity, isDriveConfirmed } = context;
    activityState = getActivityState();
    const activityPlayback = getActivityPlayback(buddy, activityState);
    player.setBase({
      buddy,
      hasWheel: isDriveConfirmed && activity !== 'dozing',
      playback: getOverridingPlayback() ?? activityPlayback,
      labels: activityPlayback.labels,
    });
  }

  function interruptIdleTime(): void {
    idle.restartIdleTime();
    updateBase();
    if (player.getOneShot()?.isMinor) player.stopOneShot();
  }

  function setContext(next: PetContext): void {
    const previous = context;
    context = next;
    const nowMs = clock.getMonotonicMs();
    if (!previous.isForeground) resumedAtMs = nowMs;
    const isNewActivity = next.activity !== previous.activity;
    const mustStopClips =
      !next.isForeground ||
      next.buddy !== previous.buddy ||
      (isNewActivity && next.activity === 'waiting_approval');
    if (isNewActivity) roadHistory.restartSmoothStretch(nowMs);
    if (mustStopClips || isNewActivity) touch.stopPetting();
    if (
      mustStopClips ||
      next.activity === 'dozing' ||
      isDeskActivity(next.activity)
    ) {
      reactions.cancelReaction();
    }
    interruptIdleTime();
    if (mustStopClips) player.stopOneShot();

    if (mustStopClips || nowMs - resumedAtMs < RESUME_GRACE_MS) return;
    const transition = getTransition(previous, next);
    if (transition === null) return;
    const { clip, labelKey, cue } = transition;
    player.playOneShot({ clip, labels: getLabels(next.buddy, labelKey) });
    if (cue !== null) playVoice(cue);
  }

  return {
    events,
    getPresentation: player.getPresentation,
    setContext,
    interruptIdleTime,
    handleTap: touch.handleTap,
    startPetting: touch.startPetting,
    stopPetting: touch.stopPetting,

    handleDriveEvent: (event: DriveEvent): void => {
      if (context.activity !== 'dozing') reactions.handleEvent(event);
    },

    handleTelemetry: (telemetry: DriveTelemetry): void => {
      reactions.handleTelemetry(telemetry);
      if (getActivityState() !== activityState) updateBase();
    },

    playOutcome(outcome: keyof typeof OUTCOME_CLIPS): void {
      const { buddy, activity, isForeground } = context;
      if (
        !isForeground ||
        !isDeskActivity(activity) ||
        activity === 'waiting_approval'
      )
        return;
      player.playOneShot({
        clip: buddy.clips[outcome],
        labels: getLabels(buddy, outcome),
      });
    },

    cancelTimers: (): void => {
      player.cancelTimers();
      idle.cancelTimers();
      reactions.cancelReaction();
    },
  };
}
