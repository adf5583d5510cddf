/** A parsed value, or the message to show beside the field. */
export type ParseResult<Value> = { value: Value } | { error: string };
