export const elevation = {
  card: '0 4px 8px #1E3A8A14',
  raised: '0 6px 16px #0F172A1F',
  floating: '0 12px 24px #1E3A8A38',
};
