import { sumSamples } from '../music/toolkit/audio-buffer';
import {
  addVibrato,
  createDecay,
  createGlide,
  createSwell,
  renderBubbles,
  renderNoise,
  renderStrike,
  renderTone,
  type SoundSource,
} from './synthesis';

function renderSlideWhistle(
  startHertz: number,
  endHertz: number,
  seconds: number,
): Float32Array {
  const voice = {
    seconds,
    getHertz: addVibrato(createGlide(startHertz, endHertz), 7 * seconds, 0.02),
  };
  return sumSamples(
    renderTone({ ...voice, getGain: createSwell(0.3) }, [1, 0.05, 0.12]),
    renderNoise({ ...voice, getGain: createSwell(0.3, 0.25) }, 8),
  );
}

export const ACTION_SOUNDS: SoundSource[] = [
  {
    id: 'pop',
    title: { en: 'Pop', de: 'Plopp' },
    renderSamples: () =>
      sumSamples(
        renderTone({
          seconds: 0.14,
          getHertz: createGlide(420, 2200),
          getGain: createDecay(),
        }),
        renderNoise({
          seconds: 0.015,
          getHertz: createGlide(1800),
          getGain: createDecay(),
        }),
      ),
  },
  {
    id: 'boing',
    title: { en: 'Boing', de: 'Boing' },
    renderSamples: () =>
      renderTone(
        {
          seconds: 1.1,
          getHertz: addVibrato(
            progress => 110 + 210 * progress ** 0.35,
            17,
            0.17,
          ),
          getGain: createGlide(1, 0.01),
        },
        [1, 0.8, 0.6, 0.35, 0.2, 0.1],
      ),
  },
  {
    id: 'whoosh',
    title: { en: 'Whoosh', de: 'Wusch' },
    renderSamples: () =>
      renderNoise(
        {
          seconds: 0.55,
          getHertz: progress => 300 + createSwell(3, 1900)(progress),
          getGain: createSwell(2.5),
        },
        3,
      ),
  },
  {
    id: 'slide-up',
    title: { en: 'Slide up', de: 'Pfiff rauf' },
    renderSamples: () => renderSlideWhistle(520, 1900, 0.7),
  },
  {
    id: 'slide-down',
    title: { en: 'Slide down', de: 'Pfiff runter' },
    renderSamples: () => renderSlideWhistle(2000, 450, 1.2),
  },
  {
    id: 'bonk',
    title: { en: 'Bonk', de: 'Klonk' },
    renderSamples: () =>
      sumSamples(
        renderStrike([640, 1030, 1720], 0.2),
        renderTone(
          {
            seconds: 0.4,
            getHertz: createGlide(430, 260),
            getGain: createDecay(),
          },
          [1, 0.3],
        ),
      ),
  },
  {
    id: 'thud',
    title: { en: 'Thud', de: 'Plumps' },
    renderSamples: () =>
      sumSamples(
        renderTone(
          {
            seconds: 0.45,
            getHertz: createGlide(150, 35),
            getGain: createDecay(),
          },
          [1, 0.5, 0.3, 0.15],
        ),
        renderNoise(
          {
            seconds: 0.25,
            getHertz: createGlide(600, 150),
            getGain: createDecay(1.5),
          },
          1.5,
        ),
      ),
  },
  {
    id: 'splat',
    title: { en: 'Splat', de: 'Klatsch' },
    renderSamples: () =>
      sumSamples(
        renderNoise(
          {
            seconds: 0.45,
            getHertz: createGlide(3200, 350),
            getGain: addVibrato(createDecay(3), 20, 0.7),
          },
          3,
        ),
        renderTone({
          seconds: 0.15,
          getHertz: createGlide(240, 70),
          getGain: createDecay(),
        }),
        renderBubbles(9, 0.3, 600, createGlide(0.5, 0.1)),
      ),
  },
  {
    id: 'splash',
    title: { en: 'Splash', de: 'Platsch' },
    renderSamples: () =>
      sumSamples(
        renderTone({
          seconds: 0.25,
          getHertz: createGlide(170, 650),
          getGain: createDecay(),
        }),
        renderNoise({
          seconds: 1.3,
          getHertz: createGlide(1500, 5500),
          getGain: createDecay(1.8),
          delaySeconds: 0.03,
        }),
        renderBubbles(70, 1.2, 750, createGlide(0.5, 0.04)),
      ),
  },
];
