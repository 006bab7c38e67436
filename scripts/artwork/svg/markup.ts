import type { Matrix } from '../../../src/geometry/matrix';

/** SVG elements in paint order. */
export type Markup = string | readonly Markup[];

export interface Transform {
  x?: number;
  y?: number;
  /** Degrees clockwise. */
  rotation?: number;
  scale?: number;
}

function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

export function createElement(
  name: string,
  attributes: Record<string, string | number>,
  ...children: Markup[]
): string {
  const attributeList = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${value}"`)
    .join('');
  return `<${name}${attributeList}>${joinMarkup(children)}</${name}>`;
}

export function applyTransform(
  { x = 0, y = 0, rotation = 0, scale = 1 }: Transform,
  ...children: Markup[]
): Markup {
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${scale})`;
  return createElement('g', { transform }, children);
}

export function applyMatrix(
  { a, b, c, d, tx, ty }: Matrix,
  content: Markup,
): Markup {
  return createElement(
    'g',
    { transform: `matrix(${[a, b, c, d, tx, ty]})` },
    content,
  );
}

export function applyClip(path: string, ...children: Markup[]): Markup {
  return createElement(
    'g',
    { style: `clip-path:path('${path}') view-box` },
    children,
  );
}

export function applyOpacity(opacity: number, ...children: Markup[]): Markup {
  return createElement('g', { opacity }, children);
}

export function applyBlur(deviation: number, content: Markup): Markup {
  return createElement('g', { style: `filter:blur(${deviation}px)` }, content);
}

/** Reflects `content` in the vertical line at `axisX`. */
export function applyMirror(content: Markup, axisX = 0): Markup {
  return createElement(
    'g',
    { transform: `matrix(-1 0 0 1 ${2 * axisX} 0)` },
    content,
  );
}

/** Draws `children` and their reflection in x = 0. */
export function drawPair(...children: Markup[]): Markup {
  return [applyMirror(children), children];
}

export function drawCopies(
  content: Markup,
  transforms: readonly Transform[],
): Markup {
  return transforms.map(transform => applyTransform(transform, content));
}

export function drawFill(path: string, color: string, opacity = 1): Markup {
  return createElement('path', {
    d: path,
    fill: color,
    'fill-opacity': opacity,
    'fill-rule': 'evenodd',
  });
}

export function drawStroke(
  path: string,
  color: string,
  width: number,
  opacity = 1,
): Markup {
  return createElement('path', {
    d: path,
    fill: 'none',
    stroke: color,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
}
