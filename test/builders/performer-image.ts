import sharp, { type Sharp } from 'sharp';
import {
  JOINT_INDICES,
  type JointName,
  type LandmarkFrame,
  locateLandmark,
  locateMidpoint,
} from '../../src/capture/landmarks';
import { interpolatePoint, type Point } from '../../src/geometry/point';
import { type Side, SIDES } from '../../src/rig/limb-roles';

const SKIN = '#D9A583';
const SHIRT = '#C8553D';
const TROUSERS = '#2F4362';
const HAIR = '#38251B';

function drawStroke(points: Point[], color: string, width: number): string {
  return `<polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

function drawLimbs(frame: LandmarkFrame, side: Side): string {
  const [shoulder, elbow, wrist, hip, knee, ankle] = (
    ['shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'] satisfies JointName[]
  ).map(joint => locateLandmark(frame, JOINT_INDICES[joint][side])!);
  const toe = { x: ankle.x + (side === 'left' ? 14 : -14), y: ankle.y + 20 };
  return [
    drawStroke([ankle, toe], '#F2F0EA', 22),
    drawStroke([knee, interpolatePoint(knee, ankle, 0.88)], TROUSERS, 30),
    drawStroke([hip, interpolatePoint(hip, knee, 0.95)], TROUSERS, 40),
    drawStroke(
      [shoulder, elbow, interpolatePoint(elbow, wrist, 1.3)],
      SKIN,
      19,
    ),
    drawStroke([shoulder, interpolatePoint(shoulder, elbow, 0.4)], SHIRT, 29),
  ].join('');
}

/** Draws an upright person, wholly inside the frame, with enough detail for BlazePose to find them. */
export function drawPerformer(frame: LandmarkFrame): Sharp {
  const { width, height } = frame;
  const [head, neck, hips] = (
    ['ear', 'shoulder', 'hip'] satisfies JointName[]
  ).map(joint => locateMidpoint(frame, joint)!);
  return sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round">
        <radialGradient id="wall"><stop stop-color="#9498A3"/><stop offset="1" stop-color="#6A6E7B"/></radialGradient>
        <rect width="100%" height="100%" fill="url(#wall)"/>
        <rect y="80%" width="100%" height="20%" fill="#6B5A4B"/>
        ${SIDES.map(side => drawLimbs(frame, side)).join('')}
        <path d="M${neck.x - 46} ${neck.y - 13}q46 -14 92 0L${hips.x + 38} ${hips.y - 60}l7 54h-90l7 -54z" fill="${SHIRT}"/>
        ${drawStroke([head, interpolatePoint(head, neck, 0.65)], '#C79270', 23)}
        <g transform="translate(${head.x} ${head.y})">
          <ellipse cy="-10" rx="25" ry="26" fill="${HAIR}"/>
          <ellipse cy="3" rx="21" ry="27" fill="${SKIN}"/>
          <path d="M-14 -8h9M5 -8h9M-11 -2h4M7 -2h4" stroke="${HAIR}" stroke-width="3"/>
          <path d="M-3 9h6M-7 17q7 5 14 0" fill="none" stroke="#A5604F" stroke-width="2.5"/>
        </g>
      </svg>`),
  );
}
