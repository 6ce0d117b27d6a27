import { runFfmpeg } from '@dev/node/ffmpeg';

import { detectSounds } from './detect-sounds';

const SAMPLE_RATE = 16_000;
/** Trim Silence keeps this much around a sound. */
const MARGIN_MS = 150;
const SPEECH = "flite=text='Fresh fish':voice=slt,adelay=1000,apad";

function generateSignal(graph) {
  const args = ['-f', 'lavfi', '-i', graph, '-t', '3', '-ar', `${SAMPLE_RATE}`, '-f', 'f32le', '-'];
  const samples = new Float32Array(Uint8Array.from(runFfmpeg(args)).buffer);
  return { samples, sampleRate: SAMPLE_RATE };
}

it.each([
  ['digital silence', 'anullsrc=cl=mono'],
  ['a quiet room whose recording starts late', 'anoisesrc=c=pink:a=0.01:seed=1,adelay=150'],
  ['loud hiss', 'anoisesrc=c=white:a=0.15:seed=2'],
  ['rumble', 'anoisesrc=c=brown:a=0.3:seed=3'],
  ['hum', 'aevalsrc=0.02*sin(754*t)+0.01*sin(2262*t)+0.004*random(0)'],
])('finds whole words, and nothing else, over %s', (_, noise) => {
  const isAudible = (sample) => Math.abs(sample) > 0.01;
  const { samples } = generateSignal(SPEECH);
  const startMs = (1000 * samples.findIndex(isAudible)) / SAMPLE_RATE;
  const endMs = (1000 * samples.findLastIndex(isAudible)) / SAMPLE_RATE;

  const sounds = detectSounds(generateSignal(`${SPEECH}[a];${noise}[b];[a][b]amix=normalize=0`));
  expect(sounds).toMatchObject([{ isSpeech: true }]);
  expect(Math.abs(sounds[0].startMs - startMs)).toBeLessThan(MARGIN_MS);
  expect(Math.abs(sounds[0].endMs - endMs)).toBeLessThan(MARGIN_MS);
});

it.each([
  ['noise', '0', 0],
  ['a click', '(random(1)-0.5)*between(t,1,1.01)', 0],
  ['a clap', '(random(1)-0.5)*exp(15-15*t)*gt(t,1)', 1],
  ['a beep', '0.3*sin(2765*t)*between(t,1,2)', 1],
  ['a melody', '0.3*sin(1382*pow(2,floor(4*t)/12)*t)*between(t,1,2)', 1],
])('finds no speech in %s', (_, expression, soundCount) => {
  const sounds = detectSounds(generateSignal(`aevalsrc='${expression}+0.01*(random(0)-0.5)'`));
  expect(sounds).toMatchObject(Array(soundCount).fill({ isSpeech: false }));
});
