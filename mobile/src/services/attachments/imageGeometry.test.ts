import { calculateScanCrop, limitImageSize } from './imageGeometry';

it('does not enlarge a small image', () => {
  expect(limitImageSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
});

it('keeps at least one pixel of a thin image', () => {
  expect(limitImageSize({ width: 9000, height: 1 })).toEqual({ width: 2560, height: 1 });
});

it.each([
  ['an upright 3:4 picture', 3000, 4000, { originX: 227, originY: 200, width: 2545, height: 3600 }],
  ['a sideways picture', 4000, 3000, { originX: 200, originY: 227, width: 3600, height: 2545 }],
  ['a 9:16 picture', 1080, 1920, { originX: 82, originY: 312, width: 916, height: 1296 }],
])('crops %s to the scan frame', (_name, width, height, expectedCrop) => {
  expect(calculateScanCrop({ width, height })).toEqual(expectedCrop);
});
