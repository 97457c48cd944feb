import { createStore, del, getMany, keys, set } from 'idb-keyval';

import { sourceOfBytes } from '../../mobile-app/utils/bytes.js';
import { createKnob } from './knob.js';

const STATUS_MS = 100;
const SLICE_MS = 500;
const MIME_TYPE = 'audio/webm';

// As on a phone, a recording is written as it goes, so a reload in the middle stands in for a crash.
const slices = createStore('morrowleaf-recorder', 'slices');

async function openTake(takeId) {
  const own = (await keys(slices)).filter(([id]) => id === takeId);
  const bytes = new Uint8Array(await new Blob(await getMany(own, slices)).arrayBuffer());
  const sound = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes.slice().buffer).catch(() => null);
  return sound && { ...sourceOfBytes(bytes), mimeType: MIME_TYPE, durationSec: sound.duration };
}

function createMeter(stream) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array((analyser.fftSize = 4096));
  return {
    close: () => context.close(),
    level() {
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, Math.sqrt(Math.max(0, ...samples)));
    },
  };
}

export const recorder = {
  isOnCall: createKnob(false),

  async start(onStatus) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const media = new MediaRecorder(stream, { mimeType: MIME_TYPE });
    const meter = createMeter(stream);
    const takeId = crypto.randomUUID();
    const writes = [];
    let [state, seconds, lastReport] = ['recording', 0, performance.now()];

    function report(next = state) {
      if (state === 'recording') seconds += (performance.now() - lastReport) / 1000;
      lastReport = performance.now();
      state = next === 'recording' && recorder.isOnCall.get() ? 'interrupted' : next;
      media[state === 'recording' ? 'resume' : 'pause']();
      onStatus({ state, seconds, level: meter.level() });
    }

    media.ondataavailable = ({ data }) => {
      const key = [takeId, writes.length];
      writes.push(data.arrayBuffer().then((bytes) => set(key, bytes, slices)));
    };
    media.start(SLICE_MS);
    const timer = setInterval(report, STATUS_MS);

    return {
      takeId,
      survivesLock: true,
      pause: () => report('paused'),
      resume: () => report('recording'),
      async stop() {
        clearInterval(timer);
        await new Promise((resolve) => Object.assign(media, { onstop: resolve }).stop());
        for (const track of stream.getTracks()) track.stop();
        await Promise.all([...writes, meter.close()]);
      },
    };
  },

  takes: async () =>
    [...new Set((await keys(slices)).map(([id]) => id))].map((id) => ({
      id,
      open: () => openTake(id),
      release: () => del(IDBKeyRange.bound([id, 0], [id, Infinity]), slices),
    })),
};

export const player = {
  async open({ uri }, onStatus) {
    const audio = new Audio(uri);
    await new Promise((resolve, reject) => Object.assign(audio, { onloadedmetadata: resolve, onerror: reject }));
    const report = () =>
      onStatus({
        position: audio.currentTime,
        duration: Number.isFinite(audio.duration) ? audio.duration : 0,
        isPlaying: !audio.paused,
        hasEnded: audio.ended,
      });
    const timer = setInterval(report, STATUS_MS);
    return {
      // Pausing before it has begun rejects.
      play: () => void audio.play().catch(() => {}),
      pause: () => audio.pause(),
      seekTo: async (seconds) => void (audio.currentTime = seconds),
      setRate: (rate) => void (audio.playbackRate = rate),
      close() {
        clearInterval(timer);
        audio.pause();
      },
    };
  },
};
