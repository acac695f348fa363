/** Each stroke is a list of whole-number [x, y] points on the pad. */
export type Strokes = number[][][];

/** The pad fills its parent. Remount it to clear it. */
export interface SignaturePadProps {
  /** Called with all strokes whenever the finger lifts. */
  onChange: (strokes: Strokes) => void;
}
