/** As much of JSON Schema as the server's prompts use. */
export interface AnswerSchema {
  enum?: string[];
  anyOf?: AnswerSchema[];
  properties?: Record<string, unknown>;
}

/** What a pretend model answers: an enum's last, harmless value, or an object with every field. */
export function fitting(
  schema: AnswerSchema,
  fill: (key: string, index: number) => unknown
): unknown {
  const keys = Object.keys((schema.anyOf?.[0] ?? schema).properties ?? {});
  return (
    schema.enum?.at(-1) ?? Object.fromEntries(keys.map((key, index) => [key, fill(key, index)]))
  );
}
