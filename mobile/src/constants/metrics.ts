export const space = {
  hair: 2,
  xxs: 4,
  xs: 6,
  sm: 8,
  md: 10,
  lg: 12,
  /** Between blocks and inside cards. */
  block: 16,
  gutter: 18,
  section: 24,
  stepGutter: 30,
  air: 32,
} as const;

export type Gap = keyof typeof space;

export const corner = {
  tick: 8,
  field: 12,
  listCard: 16,
  card: 18,
  group: 22,
  sheet: 24,
  panel: 34,
  round: 999,
} as const;

export const measure = {
  target: 44,
  button: 56,
  field: 54,
  segments: 46,
  chip: 32,
  topBar: 48,
  tabBar: 82,
  sideBar: 200,
  sideColumn: 380,
  hero: 154,
  dialog: 360,
  /** Owner pages, forms and sheets on a wide screen. */
  column: 600,
  /** Staff pages on a wide screen. */
  desk: 1200,
  /** The window width from which staff have their tabs at the side. */
  wideFrom: 1000,
} as const;

export const fade = { pressed: 0.7, disabled: 0.45 } as const;

/** Only what floats casts a shadow. */
export const floatShadow = '0 8px 28px rgba(26, 26, 26, 0.14)';
