import { useReducedMotion } from 'react-native-reanimated';

const FULL_MOTION = { isReduced: false, pressMs: 120, fadeMs: 200, layoutMs: 280 };
const REDUCED_MOTION = { isReduced: true, pressMs: 0, fadeMs: 0, layoutMs: 0 };

export function useMotion(): typeof FULL_MOTION {
  return useReducedMotion() ? REDUCED_MOTION : FULL_MOTION;
}
