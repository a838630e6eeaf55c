// The routes that the simulated car can drive by itself.

import type { Route } from './driver';

const town: Route = {
  label: 'Town drive',
  segments: [
    { durationSec: 1, speedKmh: 0 },
    { durationSec: 5.5, speedKmh: 36, accelerationG: 0.22 },
    { durationSec: 2.5, lateralG: 0.21 },
    { durationSec: 1.5 },
    { durationSec: 2.5, lateralG: -0.21 },
    // The drive is confirmed here, so Auto shows every full event too.
    { durationSec: 4.5 },
    { durationSec: 3, lateralG: 0.44 },
    { durationSec: 2.5 },
    { durationSec: 3, lateralG: -0.44 },
    { durationSec: 2.5 },
    { durationSec: 3, bumpG: 0.85 },
    { durationSec: 5.5, speedKmh: 68, accelerationG: 0.4 },
    { durationSec: 5.5, speedKmh: 30, accelerationG: 0.5 },
    { durationSec: 3.5, bumpG: 0.36 },
    { durationSec: 7, speedKmh: 45, lateralG: 0.06 },
    { durationSec: 4, lateralG: -0.22 },
    { durationSec: 3 },
    // A red light.
    { durationSec: 18, speedKmh: 0, accelerationG: 0.24 },
    { durationSec: 8, speedKmh: 40, accelerationG: 0.21 },
    { durationSec: 4, lateralG: 0.38 },
    { durationSec: 3 },
    // A level crossing, closed for long enough to doze.
    { durationSec: 76, speedKmh: 0, accelerationG: 0.23 },
    { durationSec: 6, speedKmh: 30, accelerationG: 0.21 },
    { durationSec: 5, speedKmh: 0, accelerationG: 0.24 },
  ],
};

const commute: Route = {
  label: 'Calm commute',
  segments: [
    { durationSec: 2, speedKmh: 0 },
    { durationSec: 16, speedKmh: 50, accelerationG: 0.2 },
    { durationSec: 8, lateralG: -0.08 },
    { durationSec: 7, bumpG: 0.34 },
    { durationSec: 6, speedKmh: 25, accelerationG: 0.22 },
    { durationSec: 5, lateralG: -0.22 },
    { durationSec: 20, speedKmh: 70 },
    { durationSec: 12, lateralG: 0.1 },
    { durationSec: 14 },
    { durationSec: 7, lateralG: 0.2 },
    { durationSec: 12, speedKmh: 45 },
    { durationSec: 25, speedKmh: 0, accelerationG: 0.22 },
    { durationSec: 14, speedKmh: 40, accelerationG: 0.19 },
    { durationSec: 6, lateralG: 0.21 },
    { durationSec: 10, bumpG: 0.33 },
    { durationSec: 16, speedKmh: 0, accelerationG: 0.12 },
  ],
};

const mountain: Route = {
  label: 'Mountain road',
  segments: [
    { durationSec: 2, speedKmh: 0 },
    { durationSec: 14, speedKmh: 55, accelerationG: 0.23 },
    { durationSec: 6, lateralG: 0.22, gradePercent: 4 },
    { durationSec: 6, lateralG: -0.38, gradePercent: 8 },
    { durationSec: 5, speedKmh: 30, accelerationG: 0.24, gradePercent: 10 },
    { durationSec: 6, lateralG: 0.46, gradePercent: 10 },
    { durationSec: 10, speedKmh: 50, accelerationG: 0.2, gradePercent: 12 },
    { durationSec: 4, speedKmh: 30, accelerationG: 0.24, gradePercent: 10 },
    { durationSec: 6, lateralG: -0.46, gradePercent: 10 },
    // Gravel at the summit.
    { durationSec: 7, speedKmh: 45, gradePercent: 3, vibrationG: 0.09 },
    { durationSec: 5, bumpG: 0.9, vibrationG: 0.09 },
    { durationSec: 10, speedKmh: 65, gradePercent: -6 },
    { durationSec: 14, lateralG: 0.37, gradePercent: -9 },
    { durationSec: 5, speedKmh: 30, accelerationG: 0.45, gradePercent: -11 },
    { durationSec: 6, lateralG: -0.45, gradePercent: -10 },
    { durationSec: 10, speedKmh: 50, gradePercent: -4 },
    { durationSec: 14, speedKmh: 0, accelerationG: 0.13 },
  ],
};

const tunnel: Route = {
  label: 'Tunnel',
  segments: [
    { durationSec: 2, speedKmh: 0 },
    { durationSec: 15, speedKmh: 80, accelerationG: 0.23 },
    { durationSec: 5, lateralG: -0.2 },
    { durationSec: 15, signal: 'none' },
    { durationSec: 8, lateralG: 0.37, signal: 'none' },
    { durationSec: 20, signal: 'none' },
    { durationSec: 12, bumpG: 0.75, signal: 'none' },
    { durationSec: 8, lateralG: -0.21, signal: 'none' },
    { durationSec: 12, signal: 'none' },
    { durationSec: 6, signal: 'weak' },
    { durationSec: 8 },
    { durationSec: 14, speedKmh: 0, accelerationG: 0.23 },
  ],
};

export const ROUTES = { town, commute, mountain, tunnel } as const;

export type RouteId = keyof typeof ROUTES;
