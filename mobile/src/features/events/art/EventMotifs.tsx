import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { eventArtColors } from '@/theme/eventArtColors';
import { colors } from '@/theme/tokens';

/** Returns a row of heads and shoulders, with the first neck at (`startX`, `neckY`). */
function createAudiencePath(startX: number, neckY: number): string {
  return Array.from({ length: 11 }, (_, index) => {
    const x = startX + index * 39;
    const y = neckY + ((index * 2) % 3) * 1.5;
    return `M${x} ${y}a7 7.5 0 1 1 .1 0zM${x - 17} 202V${y + 13}q1-13 17-13t17 13V202z`;
  }).join('');
}

/** An audience below a diagram of orbits. */
export function TalkMotif(): ReactElement {
  return (
    <>
      <G transform="translate(195 102) rotate(-9)">
        <G fill="none" stroke={colors.accent} strokeOpacity={0.5}>
          <Ellipse rx={48} ry={14} />
          <Ellipse rx={86} ry={26} />
          <Ellipse rx={128} ry={39} />
        </G>
        <Circle r={19} fill={colors.accent} opacity={0.2} />
        <Circle r={10} fill={colors.highlight} />
        <Circle cx={-34} cy={10} r={3} fill={colors.sunset} />
        <Circle cx={-55} cy={-20} r={4} fill={colors.cloud} />
        <Circle cx={98} cy={25} r={7} fill={colors.accentText} />
        <Ellipse cx={98} cy={25} rx={14} ry={3} fill="none" stroke={colors.highlight} />
      </G>
      <Path d={createAudiencePath(0, 168)} fill={eventArtColors.farSilhouette} />
      <Path d={createAudiencePath(19, 179)} fill={eventArtColors.nearSilhouette} />
    </>
  );
}

/** A technical drawing of a telescope inside a degree scale. */
export function WorkshopMotif(): ReactElement {
  return (
    <>
      <G fill="none" stroke={colors.accent} strokeOpacity={0.45}>
        <Path d="M70 184a125 125 0 0 1 250 0" />
        <Path d="M74 184a121 121 0 0 1 242 0" strokeWidth={8} strokeDasharray="1 9.5" />
      </G>
      <Path d="M0 176Q90 164 195 176T390 170V202H0Z" fill={eventArtColors.nearSilhouette} />
      <G stroke={colors.accentText} strokeWidth={1.4} fill={eventArtColors.farSilhouette}>
        <Path d="M195 134 170 192M195 134 220 192M195 134V195M181 167H209" fill="none" />
        <G transform="translate(195 120) rotate(-28)">
          <Path d="M66 0H88" strokeDasharray="2 5" strokeOpacity={0.6} />
          <Path d="M-42-4H-51V-15H-58V4H-42ZM-28-17H-6V-12H-28ZM-17-12V-9" />
          <Rect x={-42} y={-9} width={80} height={18} rx={2} />
          <Rect x={36} y={-12} width={24} height={24} rx={2} />
        </G>
        <Circle cx={195} cy={132} r={5} />
      </G>
      <Path d="M283 64q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9z" fill={colors.highlight} />
    </>
  );
}

/** Hills at dusk. */
export function StargazingMotif(): ReactElement {
  return (
    <>
      <Path
        d="M0 167Q28 149 60 159T128 153Q162 135 198 160T285 146Q335 94 390 160V202H0Z"
        fill={eventArtColors.farSilhouette}
      />
      <Path
        d="M0 180Q45 164 95 178T205 176Q262 159 310 175T390 172V202H0Z"
        fill={eventArtColors.nearSilhouette}
      />
    </>
  );
}
