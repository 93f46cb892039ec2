// Reanimated completes these animations immediately when the system's reduce-motion setting is on.
export const springs = {
  press: { stiffness: 816, damping: 57, mass: 1 },
  sheet: { stiffness: 273, damping: 30, mass: 1, overshootClamping: true },
  selection: { stiffness: 386, damping: 31, mass: 1 },
} as const;

export const durationsMs = { exit: 180, fade: 220, pulse: 800 } as const;
