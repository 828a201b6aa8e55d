/** The name that the small variant of a capture uses to show wrapping and truncation. */
export const LONG_NAME =
  'Raden Ajeng Nur’aini Kusumaningrum Prawirodiningrat, S.Pd.';
