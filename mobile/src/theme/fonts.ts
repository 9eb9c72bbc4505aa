import display from '../../assets/fonts/ADLaMDisplay-Regular.ttf';
import bold from '../../assets/fonts/Roboto-Bold.ttf';
import medium from '../../assets/fonts/Roboto-Medium.ttf';
import regular from '../../assets/fonts/Roboto-Regular.ttf';

/** Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_FAMILIES = {
  display: 'ADLaMDisplay-Regular',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

export const FONT_ASSETS = {
  [FONT_FAMILIES.display]: display,
  [FONT_FAMILIES.regular]: regular,
  [FONT_FAMILIES.medium]: medium,
  [FONT_FAMILIES.bold]: bold,
};
