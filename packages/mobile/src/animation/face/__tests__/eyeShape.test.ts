import { BUDDIES } from '../../../buddies';
import { REST_POSE } from '../../channels';
import { getEye, getOutlineVertex } from '../eyeShape';

const STEP_COUNT = 100;

function getOutline(faceSet, changes) {
  const eye = getEye(faceSet, { ...REST_POSE, ...changes }, 1);
  return Array.from({ length: 16 }, (_, index) =>
    getOutlineVertex(eye, (index * Math.PI) / 8)
  );
}

describe.each(Object.values(BUDDIES))('$name', ({ art: { faceSet } }) => {
  it.each([-1, 0, 1])(
    'closes an eye to an arc of %i without a jump',
    eyeArc => {
      const outlines = Array.from({ length: STEP_COUNT + 1 }, (_, index) =>
        getOutline(faceSet, { eyeArc, eyeOpen: index / STEP_COUNT })
      );
      const distances = outlines.slice(1).flatMap((outline, stepIndex) =>
        outline.map(({ x, y }, vertexIndex) => {
          const previous = outlines[stepIndex][vertexIndex];
          return Math.hypot(x - previous.x, y - previous.y);
        })
      );
      expect(Math.max(...distances)).toBeLessThan(1.5);
    }
  );
});
