import { useId } from 'react';
import { useTheme } from '../../../src/utils/theme';

const TILE_SIZE = 720;
const PALETTES = {
  light: {
    land: '#E9EDF0',
    road: '#FFFFFF',
    park: '#D5E8D6',
    water: '#C3DBEE',
  },
  dark: { land: '#121B22', road: '#293844', park: '#172B22', water: '#102A3D' },
};
const AVENUE_OFFSETS = [40, 165, 270, 400, 505, 625];
const STREET_OFFSETS = [0, 82, 124, 218, 312, 356, 452, 548, 586, 672];
const PARKS = [
  { x: 165, y: 270, width: 105, height: 86 },
  { x: 505, y: 40, width: 81, height: 125 },
  { x: 40, y: 586, width: 84, height: 86 },
];
const RIVER = 'M-20 470 C130 470 170 570 330 560 S590 470 740 470';

function buildGrid(offsets: number[]): string {
  return offsets
    .map(at => `M${at} 0V${TILE_SIZE}M0 ${at}H${TILE_SIZE}`)
    .join('');
}

/** Invented streets in place of map tiles. The pattern's corner lies at (`x`, `y`). */
export default function StreetPattern({ x, y }: { x: number; y: number }) {
  const id = useId();
  const { land, road, park, water } =
    PALETTES[useTheme().isDark ? 'dark' : 'light'];
  return (
    <>
      <pattern
        id={id}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${x} ${y}) rotate(-12)`}
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={land} />
        <path d={buildGrid(STREET_OFFSETS)} stroke={road} strokeWidth={2.5} />
        {PARKS.map(bounds => (
          <rect key={bounds.x} {...bounds} fill={park} />
        ))}
        <path d={RIVER} fill="none" stroke={water} strokeWidth={20} />
        <path d={buildGrid(AVENUE_OFFSETS)} stroke={road} strokeWidth={7} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${id})`} />
    </>
  );
}
