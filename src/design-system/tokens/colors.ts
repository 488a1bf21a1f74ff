export type Status = 'success' | 'warning' | 'error' | 'info' | 'neutral';

const fixedInks = {
  onAction: '#FFFFFF',
  onProvider: '#000000',
  onHeroMuted: '#FFFFFFB8',
  onHeroGold: '#F5C451',
  onHeroLoss: '#FCA5A5',
};

const tints: Record<Status, string> = {
  success: '#10B98124',
  warning: '#F59E0B24',
  error: '#EF444424',
  info: '#3B82F624',
  neutral: '#94A3B824',
};

const shared = {
  tints,
  danger: '#B91C1C',
  fieldBorder: '#64748B',
  heroRule: '#FFFFFF29',
  heroTint: '#F5C45129',
  /** Amazon's product photos have a white ground in either theme. */
  photo: '#FFFFFF',
  provider: '#FFFFFF',
  camera: '#040814',
  cameraScrim: '#040814B8',
};

export const lightColors = {
  ...shared,
  canvas: '#F8FAFC',
  wash: ['#F8FAFC', '#F1F5F9', '#F8FAFC'],
  glows: [
    { color: '#3B82F6', opacity: 0.14 },
    { color: '#F5C451', opacity: 0.16 },
  ],
  card: '#FFFFFF',
  raised: '#FFFFFF',
  recessed: '#F1F5F9',
  selected: '#EFF6FF',
  action: '#1E3A8A',
  actionGradient: ['#1E3A8A', '#254AB0', '#172E6E'],
  activeTabGradient: ['#1E3A8A', '#254AB0', '#172E6E'],
  heroGradient: ['#172E6E', '#1E3A8A'],
  heroBorder: '#FFFFFF40',
  faintBorder: '#0F172A0F',
  border: '#0F172A1A',
  strongBorder: '#0F172A2E',
  tabBarBorder: '#0F172A1A',
  skeleton: '#0F172A1F',
  scrim: '#0F172A7A',
  ink: {
    ...fixedInks,
    main: '#0F172A',
    second: '#475569',
    third: '#5B6B82',
    link: '#1E3A8A',
    onActiveTab: '#FFFFFF',
    success: '#047857',
    warning: '#9A5B04',
    error: '#B91C1C',
    info: '#1E3A8A',
    neutral: '#475569',
  },
};

export type Colors = typeof lightColors;

/** A colour for text or an icon. */
export type Ink = keyof Colors['ink'];

export const darkColors: Colors = {
  ...shared,
  canvas: '#040814',
  wash: ['#040814', '#091124', '#0F1A36'],
  glows: [
    { color: '#254AB0', opacity: 0.26 },
    { color: '#F5C451', opacity: 0.14 },
  ],
  card: '#0D1730',
  raised: '#132040',
  recessed: '#091124',
  selected: '#3B82F63D',
  action: '#254AB0',
  actionGradient: ['#254AB0', '#1E3A8A', '#172E6E'],
  activeTabGradient: ['#FDE68A', '#F5C451', '#D97706'],
  heroGradient: ['#13203E', '#0A1229'],
  heroBorder: '#F5C45159',
  faintBorder: '#94A3B814',
  border: '#94A3B829',
  strongBorder: '#94A3B842',
  tabBarBorder: '#F5C4513D',
  skeleton: '#FFFFFF24',
  scrim: '#040814C2',
  ink: {
    ...fixedInks,
    main: '#F8FAFC',
    second: '#CBD5E1',
    third: '#8B9BB4',
    link: '#60A5FA',
    onActiveTab: '#040814',
    success: '#34D399',
    warning: '#F5C451',
    error: '#F87171',
    info: '#60A5FA',
    neutral: '#CBD5E1',
  },
};
