// One layer's SVG. It is drawn once; the view around it does the moving.

import { useId } from 'react';
import { SvgXml } from 'react-native-svg';

import type { Bounds } from '../../../animation/stage';
import { prefixSvgIds } from '../../../buddies/art/svgParts';

interface Props {
  svg: string;
  bounds: Bounds;
}

export function StillPicture({ svg, bounds }: Props) {
  const prefix = useId().replace(/\W/g, '');
  const scopedSvg = prefixSvgIds(svg, prefix);
  return (
    <SvgXml
      width="100%"
      height="100%"
      xml={`<svg viewBox="${bounds.join(' ')}">${scopedSvg}</svg>`}
    />
  );
}
