import type { Night } from '@atiya/core/astronomy/night';
import { clipSpans, createSpan, type TimeSpan } from '@atiya/core/astronomy/timeSpan';
import type { DisplayZone } from '@atiya/core/time/timeZone';
import { millisecondsInDay } from 'date-fns/constants';
import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '@/theme/tokens';

import {
  buildDialArcPath,
  DIAL_DEGREES_PER_HOUR,
  DIAL_EXTENT,
  formatDialPoint,
  getDialAngleDegrees,
  getDialPoint,
  RING_RADIUS,
} from './dialGeometry';

const VIEW_BOX = `${-DIAL_EXTENT} ${-DIAL_EXTENT} ${2 * DIAL_EXTENT} ${2 * DIAL_EXTENT}`;
const MOON_ARC_RADIUS = 77;

const HOUR_TICKS_PATH = Array.from({ length: 24 }, (_, hour) => {
  const angleDegrees = hour * DIAL_DEGREES_PER_HOUR;
  const outerRadius = hour % 6 === 0 ? 109 : 106;
  return `M${formatDialPoint(angleDegrees, 103)}L${formatDialPoint(angleDegrees, outerRadius)}`;
}).join('');

type Props = { night: Night; now: Date; zone: DisplayZone; size: number };

export function DialFace({ night, now, zone, size }: Props): ReactElement {
  const glowId = useId();
  const endMs = night.timeline.endsAt.getTime();
  const moonUpSpans = clipSpans(night.moonUpSpans, createSpan(endMs - millisecondsInDay, endMs));
  const nowPoint = getDialPoint(getDialAngleDegrees(now, zone), RING_RADIUS);

  function renderArcs(
    spans: (TimeSpan | null)[],
    color: string,
    radius = RING_RADIUS,
  ): ReactElement[] {
    return spans
      .filter((span) => span !== null)
      .map((span, index) => (
        <Path key={index} d={buildDialArcPath(span, radius, zone)} stroke={color} />
      ));
  }

  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.7} stopColor={colors.highlight} stopOpacity={0.12} />
          <Stop offset={1} stopColor={colors.highlight} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={MOON_ARC_RADIUS} fill={`url(#${glowId})`} />
      <Path d={HOUR_TICKS_PATH} stroke={colors.accent} strokeOpacity={0.5} />
      <G fill="none" strokeWidth={14}>
        <Circle r={RING_RADIUS} stroke={colors.daylight} />
        {renderArcs([night.sunDown], colors.sunset)}
        {/* These two bands are slightly wider, so that no orange fringe shows around them. */}
        <G strokeWidth={14.4}>{renderArcs([night.civilDarkness], colors.civilTwilight)}</G>
        <G strokeWidth={14.8}>{renderArcs([night.darkness], colors.nauticalTwilight)}</G>
        {renderArcs([night.fullDarkness], colors.night)}
      </G>
      <G fill="none" strokeLinecap="round">
        <G strokeWidth={4}>{renderArcs(night.moonlessSpans, colors.accent)}</G>
        <G strokeWidth={2}>{renderArcs(moonUpSpans, colors.secondaryText, MOON_ARC_RADIUS)}</G>
      </G>
      <Circle cx={nowPoint.x} cy={nowPoint.y} r={12} fill={colors.highlight} fillOpacity={0.2} />
      <Circle cx={nowPoint.x} cy={nowPoint.y} r={6} fill={colors.highlight} />
    </Svg>
  );
}
