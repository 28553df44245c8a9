// Picture sizes in pixels. subjectY and subjectWidth place the fuel or the door, as fractions of the picture.

export const BACKDROP_FRAME = { width: 1170, height: 2532, sampleCount: 6, subjectY: 0.52, subjectWidth: 0.35 };
export const EXIT_FRAME = { width: 1170, height: 1300, sampleCount: 6, subjectY: 0.5, subjectWidth: 0.2 };
export const STILL_FRAME = { width: 1050, height: 640, sampleCount: 10, subjectY: 0.69, subjectWidth: 0.19 };
