export const imageColors = {
  /** Matches the sky in a photograph, which hides the bars beside an uncropped image. */
  letterbox: '#000000',
} as const;
