export const space = {
  hair: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  wide: 32,
};

export const corner = { control: 12, card: 16, sheet: 20, pill: 999 };

export const size = {
  touch: 44,
  control: 50,
  floatingButton: 56,
  tabBar: 62,
  formColumn: 480,
  pageColumn: 720,
};

export const shadow = {
  card: '0px 1px 4px rgba(14, 23, 27, 0.06)',
  floating: '0px 8px 20px rgba(14, 23, 27, 0.1)',
  button: '0px 4px 12px rgba(0, 48, 58, 0.28)',
};

/** Fills a phone, and is a centred column on anything wider. */
export const column = maxWidth => ({
  width: '100%',
  maxWidth,
  alignSelf: 'center',
});
