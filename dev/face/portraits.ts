import type { DetectedFace, FaceLandmarks } from "@/services/face/camera";

export const PERSONS = ["collins", "hopper"] as const;
export type Person = (typeof PERSONS)[number];

interface Portrait {
  fileName: string;
  size: { width: number; height: number };
  bounds: DetectedFace["bounds"];
  landmarks: FaceLandmarks;
}

export const PORTRAITS: Record<Person, Portrait> = {
  collins: {
    fileName: "astronaut.png",
    size: { width: 512, height: 512 },
    bounds: { x: 179.75, y: 59.06, width: 90.45, height: 118.24 },
    landmarks: {
      eyes: [
        { x: 204.88, y: 105.42 },
        { x: 247.08, y: 105.28 },
      ],
      mouthCorners: [
        { x: 205.78, y: 145.44 },
        { x: 243.31, y: 145.39 },
      ],
    },
  },
  hopper: {
    fileName: "grace_hopper.jpg",
    size: { width: 512, height: 600 },
    bounds: { x: 174.95, y: 120.93, width: 180.26, height: 218.23 },
    landmarks: {
      eyes: [
        { x: 220.08, y: 191.7 },
        { x: 309.3, y: 189.58 },
      ],
      mouthCorners: [
        { x: 226.79, y: 271.88 },
        { x: 307.37, y: 269.79 },
      ],
    },
  },
};
