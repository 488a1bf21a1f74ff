export const springs = {
  press: { damping: 16, stiffness: 300, mass: 1 },
  slide: { damping: 19, stiffness: 240, mass: 0.85 },
};

export const durations = { pulse: 900 };
