export const radius = {
  tile: 12,
  control: 16,
  card: 20,
  hero: 24,
  sheet: 32,
  pill: 999,
};
