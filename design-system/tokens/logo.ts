/** The letter P with a hexagonal nut as its bowl, in a 100 by 100 box, for the even-odd fill rule. */
export const LOGO_PATH =
  'M20 40A32 32 0 1 1 40 69.66V83A10 10 0 0 1 20 83Z M52 24L65.86 32V48L52 56L38.14 48V32Z';
