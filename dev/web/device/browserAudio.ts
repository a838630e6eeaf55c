// Plays the app's sound files through Web Audio, whose loops are gapless.

import type { AudioPlayer } from '@nodkin/mobile/src/device/audio';

import { createAudioStandIn } from '../../standIns/audio';

const WAV_SAMPLE_RATE_OFFSET = 24;
const VOLUME_SMOOTHING_S = 0.02;

async function decodeSound(soundName: string): Promise<AudioBuffer> {
  const response = await fetch(
    new URL(
      `../../../packages/mobile/assets/sounds/${soundName}.wav`,
      import.meta.url
    )
  );
  const bytes = await response.arrayBuffer();
  // Decoding at another rate would resample the file as if silence surrounded
  // it, which puts a click at a loop's seam.
  const sampleRate = new DataView(bytes).getUint32(
    WAV_SAMPLE_RATE_OFFSET,
    true
  );
  return new OfflineAudioContext({ length: 1, sampleRate }).decodeAudioData(
    bytes
  );
}

function createPlayer(
  buffer: AudioBuffer,
  getOutput: () => AudioNode | null
): AudioPlayer {
  let nodes: { source: AudioBufferSourceNode; amplifier: GainNode } | null =
    null;

  function stop() {
    nodes?.source.stop();
    nodes = null;
  }

  return {
    durationMs: buffer.duration * 1000,
    play({ volume, loop }) {
      stop();
      const output = getOutput();
      if (output === null) return;
      const { context } = output;
      const source = new AudioBufferSourceNode(context, { buffer, loop });
      // Removes the spectral images of the source's linear interpolation.
      const lowPass = new BiquadFilterNode(context, {
        frequency: buffer.sampleRate / 2,
      });
      const amplifier = new GainNode(context, { gain: volume });
      source.connect(lowPass).connect(amplifier).connect(output);
      source.start();
      nodes = { source, amplifier };
    },
    setVolume(volume) {
      if (nodes === null) return;
      const { gain, context } = nodes.amplifier;
      gain.setTargetAtTime(volume, context.currentTime, VOLUME_SMOOTHING_S);
    },
    stop,
    release: stop,
  };
}

export function createBrowserAudio() {
  // The workbench shows the app in an iframe, and a gesture on either counts.
  const topWindow = window.top ?? window;
  let graph: { context: AudioContext; analyser: AnalyserNode } | null = null;

  /** Null before the first gesture: sounds would queue, then all play at once. */
  function getOutput(): AudioNode | null {
    if (!topWindow.navigator.userActivation.hasBeenActive) return null;
    if (graph === null) {
      const context = new AudioContext();
      graph = { context, analyser: new AnalyserNode(context) };
      graph.analyser.connect(context.destination);
    }
    void graph.context.resume();
    return graph.analyser;
  }

  // Safari resumes a context only during the gesture itself.
  const unload = new AbortController();
  window.addEventListener('pagehide', () => unload.abort());
  for (const target of new Set([window, topWindow])) {
    target.addEventListener('click', getOutput, {
      capture: true,
      signal: unload.signal,
    });
  }

  const audio = createAudioStandIn(async soundName =>
    createPlayer(await decodeSound(soundName), getOutput)
  );
  return Object.assign(audio, {
    /** The RMS of the last 40 ms or so that reached the speakers. */
    measureOutputRms(): number {
      if (graph === null) return 0;
      const samples = new Float32Array(graph.analyser.fftSize);
      graph.analyser.getFloatTimeDomainData(samples);
      return Math.hypot(...samples) / Math.sqrt(samples.length);
    },
  });
}
