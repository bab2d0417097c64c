import outlines from 'icon-outlines';
import type { ReactElement } from 'react';

interface GlyphProps {
  name: string;
  size: number;
  color: string;
}

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <svg width={size} height={size} viewBox={`0 0 ${outlines.grid} ${outlines.grid}`} fill={color}>
      <path d={outlines.paths[name]} />
    </svg>
  );
}
