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

const REED_HARMONICS = [0.6, 0.8, 1, 0.9, 0.5, 0.4, 0.3, 0.15, 0.1];

export const OBJECT_SOUNDS: SoundSource[] = [
  {
    id: 'bubbles',
    title: { en: 'Bubbles', de: 'Blubbern' },
    renderSamples: () => renderBubbles(18, 1.4, 300, createSwell(0.3)),
  },
  {
    id: 'squeak',
    title: { en: 'Squeak', de: 'Quietsch' },
    renderSamples: () =>
      sumSamples(
        ...[0, 0.24].map(delaySeconds =>
          renderTone(
            {
              seconds: 0.2,
              getHertz: progress =>
                1250 + 900 * delaySeconds + createSwell(0.6, 650)(progress),
              getGain: createSwell(0.6),
              delaySeconds,
            },
            [1, 0.6, 0.3, 0.1],
          ),
        ),
      ),
  },
  {
    id: 'honk',
    title: { en: 'Honk', de: 'Hupe' },
    renderSamples: () =>
      sumSamples(
        ...[0, 0.28].map(delaySeconds =>
          renderTone(
            {
              seconds: 0.22,
              getHertz: progress => 330 + createSwell(0.3, 70)(progress),
              getGain: createSwell(0.3),
              delaySeconds,
            },
            REED_HARMONICS,
          ),
        ),
      ),
  },
  {
    id: 'zap',
    title: { en: 'Zap', de: 'Laser' },
    renderSamples: () =>
      renderTone(
        {
          seconds: 0.4,
          getHertz: addVibrato(createGlide(2800, 140), 24, 0.12),
          getGain: createGlide(1, 0.03),
        },
        [1, 0, 0.33, 0, 0.2],
      ),
  },
  {
    id: 'boom',
    title: { en: 'Boom', de: 'Bumm' },
    renderSamples: () =>
      sumSamples(
        renderNoise({
          seconds: 0.6,
          getHertz: createGlide(2400, 250),
          getGain: createDecay(2),
        }),
        renderNoise({
          seconds: 2,
          getHertz: createGlide(320, 50),
          getGain: createDecay(3),
        }),
        renderTone({
          seconds: 1,
          getHertz: createGlide(95, 30),
          getGain: createDecay(),
        }),
      ).map(Math.tanh),
  },
  {
    id: 'knock',
    title: { en: 'Knock', de: 'Klopfen' },
    renderSamples: () =>
      sumSamples(
        ...[0, 0.2, 0.39].map(delaySeconds =>
          renderStrike([215, 370, 590, 910, 1400], 0.14, delaySeconds),
        ),
      ),
  },
  {
    id: 'footsteps',
    title: { en: 'Footsteps', de: 'Schritte' },
    renderSamples: () =>
      sumSamples(
        ...[0, 1, 2, 3].flatMap(index => [
          renderStrike(
            index % 2 === 0 ? [310, 520, 1150] : [260, 450, 980],
            0.09,
            index / 2,
          ),
          renderNoise(
            {
              seconds: 0.1,
              getHertz: createGlide(1300, 800),
              getGain: createDecay(0.9),
              delaySeconds: index / 2 + 0.07,
            },
            2,
          ),
        ]),
      ),
  },
  {
    id: 'ding',
    title: { en: 'Ding', de: 'Pling' },
    renderSamples: () => renderStrike([1568, 1572, 4230, 7840], 1.6),
  },
  {
    id: 'birds',
    title: { en: 'Birds', de: 'Vögel' },
    renderSamples: () =>
      sumSamples(
        ...[0, 0.17, 0.34, 1.3, 1.47].map(delaySeconds =>
          renderTone({
            seconds: 0.1,
            getHertz: createGlide(4700, 2500),
            getGain: createSwell(1),
            delaySeconds,
          }),
        ),
        renderTone({
          seconds: 0.5,
          getHertz: addVibrato(createGlide(2900, 3700), 11, 0.16),
          getGain: addVibrato(createSwell(0.6, 0.4), 11, 0.9),
          delaySeconds: 0.62,
        }),
      ),
  },
];
