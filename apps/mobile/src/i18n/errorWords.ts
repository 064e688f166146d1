/**
 * Words for each code of an error table. A code's `_until` form is used when the refusal says when
 * to try again, and may hold `{{time}}`.
 */
export type ErrorWords<Table> = Record<keyof Table, string> &
  Partial<Record<`${keyof Table & string}_until`, string>>;
