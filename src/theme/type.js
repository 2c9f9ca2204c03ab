// One family for each weight: the PostScript name on iOS, the file on Android.
export const faces = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const style = (fontSize, lineHeight, face) => ({
  fontSize,
  lineHeight,
  fontFamily: faces[face],
});

export const type = {
  display: style(28, 36, 'bold'),
  title: style(24, 30, 'bold'),
  figure: style(20, 26, 'bold'),
  heading: style(18, 24, 'semibold'),
  body: style(16, 24, 'regular'),
  small: style(14, 20, 'regular'),
  label: style(13, 18, 'semibold'),
  caption: style(12, 16, 'regular'),
};
