// One layer's SVG. It is drawn once; the view around it does the moving.

import { useId } from 'react';
import { SvgXml } from 'react-native-svg';

import type { Bounds } from '../../../animation/stage';

interface Props {
  svg: string;
  bounds: Bounds;
}

export function StillPicture({ svg, bounds }: Props) {
  // Gradient ids are local to a layer, so each instance gets its own prefix.
  const prefix = useId().replace(/\W/g, '');
  const scopedSvg = svg.replace(/\bid="|url\(#/g, match => match + prefix);
  return (
    <SvgXml
      width="100%"
      height="100%"
      xml={`<svg viewBox="${bounds.join(' ')}">${scopedSvg}</svg>`}
    />
  );
}
