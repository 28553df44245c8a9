/**
 * A transform that changes nothing, but is three-dimensional. A browser then composites the view by itself, as a
 * phone always does, where it would otherwise repaint the backdrop behind it on every frame.
 */
export const SEPARATE_LAYER = { rotateX: '0deg' };
