export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  tag: 6,
  input: 10,
  button: 12,
  card: 14,
  bubble: 18,
  sheet: 24,
  pill: 999,
} as const;

export const touchTarget = 44;

/** The least height of a screen's header. */
export const headerHeight = 56;

/** The height of text fields and large buttons. */
export const controlHeight = 50;

/** Room to leave at the end of a list, so that its last row scrolls clear of a floating button. */
export const floatingClearance = controlHeight + spacing.lg + spacing.xxl;
