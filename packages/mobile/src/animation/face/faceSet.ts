// The proportions and colours of one buddy's face.

export interface FaceSet {
  eyes: {
    /** Distance from the centre line to each eye's centre. */
    offsetX: number;
    y: number;
    radiusX: number;
    radiusY: number;
    /** 0 is an ellipse, and 0.5 a rounded rectangle. */
    squareness: number;
    /** Without an iris the eye is one flat colour, with no white or highlight. */
    irisColor: string | null;
    hasLashes: boolean;
  };
  mouth: {
    shape: 'lips' | 'cleftLips' | 'beak';
    y: number;
    /** The fills of the three paths of MouthPaths. */
    backColor: string;
    middleColor: string;
    frontColor: string;
  };
  /** How far the face moves at a full gaze, so that it stays on the head. */
  gazeTravel: { x: number; y: number };
  /** The eyes, brows and closed mouth. */
  lineColor: string;
  heartColor: string;
  starColor: string;
  cheeks: { offsetX: number; y: number; color: string };
}

/** The whites and the highlights, in every face. */
export const EYE_WHITE_COLOR = '#FFFFFF';
