/** The outcome of reading typed text. `error` is shown beside the field. */
export type ParseResult<Value> = { value: Value; error?: never } | { value?: never; error: string };
