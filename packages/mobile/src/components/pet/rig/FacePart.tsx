// The eyes or the mouth: the only pictures of a buddy whose paths change.

import Animated, {
  type SharedValue,
  useAnimatedProps,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { EYE_WHITE_COLOR } from '../../../animation/face/faceSet';
import { PATH_SCALE } from '../../../animation/face/pathData';
import type { Bounds } from '../../../animation/stage';
import type { FaceValues } from './faceValues';

interface Props {
  part: 'eyes' | 'mouth';
  bounds: Bounds;
  face: FaceValues;
}

interface MorphingPathProps<Name extends string> extends PathProps {
  paths: SharedValue<Record<Name, string>>;
  pathName: NoInfer<Name>;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

function MorphingPath<Name extends string>({
  paths,
  pathName,
  ...pathProps
}: MorphingPathProps<Name>) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[pathName] }));
  return <AnimatedPath {...pathProps} animatedProps={animatedProps} />;
}

function getStrokeProps(color: string, width: number): PathProps {
  return {
    fill: 'none',
    stroke: color,
    strokeWidth: width * PATH_SCALE,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

function Eyes({ face }: Pick<Props, 'face'>) {
  const { paths } = face.eyes;
  const { lineColor, eyes } = face.faceSet;
  return (
    <>
      <MorphingPath paths={paths} pathName="outline" fill={lineColor} />
      {eyes.irisColor !== null && (
        <>
          <MorphingPath paths={paths} pathName="white" fill={EYE_WHITE_COLOR} />
          <MorphingPath paths={paths} pathName="pupil" fill={lineColor} />
          <MorphingPath paths={paths} pathName="iris" fill={eyes.irisColor} />
          <MorphingPath
            paths={paths}
            pathName="highlight"
            fill={EYE_WHITE_COLOR}
          />
        </>
      )}
      <MorphingPath
        paths={paths}
        pathName="lines"
        {...getStrokeProps(lineColor, 7)}
      />
      <MorphingPath
        paths={paths}
        pathName="details"
        {...getStrokeProps(lineColor, 4.4)}
      />
    </>
  );
}

function Mouth({ face }: Pick<Props, 'face'>) {
  const { paths } = face.mouth;
  const { lineColor, mouth } = face.faceSet;
  const outline = mouth.shape === 'beak' ? {} : getStrokeProps(lineColor, 4.8);
  return (
    <>
      <MorphingPath
        paths={paths}
        pathName="back"
        {...outline}
        fill={mouth.backColor}
      />
      <MorphingPath paths={paths} pathName="middle" fill={mouth.middleColor} />
      <MorphingPath paths={paths} pathName="front" fill={mouth.frontColor} />
    </>
  );
}

export function FacePart({ part, bounds, face }: Props) {
  const viewBox = bounds.map(value => value * PATH_SCALE).join(' ');
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      {part === 'eyes' ? <Eyes face={face} /> : <Mouth face={face} />}
    </Svg>
  );
}
