export const palette = {
  /** Always carries ink text: white on it is too faint to read. */
  periwinkle: '#8CA9FF',
  deepBlue: '#3F5FC9',
  wash: '#EEF3FF',
  cream: '#FFF8DE',
  blush: '#FFE4F3',
  white: '#FFFFFF',
  fill: '#F7F7F7',
  lineFaint: '#F0F0F0',
  lineFirm: '#E3E3E3',
  lineField: '#949494',
  ink: '#1A1A1A',
  charcoal: '#404040',
  grey: '#666666',
  good: '#1E6B48',
  goodGround: '#E0F2EA',
  attention: '#854F0B',
  attentionGround: '#FFF2C6',
  bad: '#B23A3A',
  badGround: '#FDEAEA',
  scrim: 'rgba(26, 26, 26, 0.42)',
  glaze: 'rgba(255, 255, 255, 0.2)',
  clear: 'transparent',
} as const;

export type Hue = keyof typeof palette;

/** Pairs of text and ground that keep a contrast of 4.5. */
export const tones = {
  good: { text: 'good', ground: 'goodGround' },
  attention: { text: 'attention', ground: 'attentionGround' },
  bad: { text: 'bad', ground: 'badGround' },
  info: { text: 'deepBlue', ground: 'wash' },
  neutral: { text: 'charcoal', ground: 'lineFaint' },
  warm: { text: 'ink', ground: 'cream' },
} as const satisfies Record<string, { text: Hue; ground: Hue }>;

export type Tone = keyof typeof tones;
