import { measureContour } from '../svg/contour';
import {
  applyBlur,
  applyClip,
  buildEllipse,
  createElement,
  drawFill,
  drawStroke,
  FELT,
  formatPoint,
  mapRange,
  type Markup,
} from '../toolkit';

const PASTEL_REGION =
  'filterUnits="userSpaceOnUse" x="-210" y="-270" width="380" height="380"';

export const INK_COLOR = '#2A2440';

/** Must be part of any picture that uses `applyPastel`. */
export const PASTEL_FILTER = `
  <filter id="pastel" ${PASTEL_REGION} color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency=".45 .7" numOctaves="2" result="noise"/>
    <feDisplacementMap in="SourceGraphic" in2="noise" scale="5" xChannelSelector="R" yChannelSelector="G" result="displaced"/>
    <feColorMatrix in="noise" values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 3.2 0 0 0 -.55"/>
    <feComposite in="displaced" operator="in"/>
  </filter>`;

export function applyPastel(...children: Markup[]): Markup {
  return createElement('g', { filter: 'url(#pastel)' }, children);
}

/** A stroke whose simulated pressure tapers both ends. */
export function drawInk(path: string, width = 6): Markup {
  const { length, getSample } = measureContour(path);
  const stepCount = Math.ceil(length / 3);
  return mapRange(stepCount, index => {
    const [start, end] = [index, index + 1].map(step =>
      formatPoint(
        getSample((step / stepCount) * length, Math.sin(step / 9) * 0.7),
      ),
    );
    const taper =
      0.45 + 0.55 * Math.sqrt(Math.sin((Math.PI * (index + 0.5)) / stepCount));
    const tremor = 0.85 + 0.22 * Math.sin(index / 11 + length);
    return drawStroke(`M${start}L${end}`, INK_COLOR, width * taper * tremor);
  });
}

/** An ink outline, coloured in with pastel. `pattern` is clipped to it. */
export function drawColoredShape(
  path: string,
  color: string,
  pattern: Markup = [],
): Markup {
  return [
    drawFill(path, FELT.white),
    applyPastel(drawFill(path, color), applyClip(path, pattern)),
    drawInk(path),
  ];
}

export function drawNeon(path: string, color: string): Markup {
  return [
    applyBlur(7, drawStroke(path, color, 12, 0.8)),
    drawStroke(path, color, 7.5),
    drawStroke(path, '#FFFFFF', 2.6),
  ];
}

export function drawInkEye(): Markup {
  return [
    drawFill(buildEllipse(0, 0, 14, 18), INK_COLOR),
    drawFill(buildEllipse(-4, -7, 5), '#FFFFFF'),
  ];
}
