import { z } from "zod";

function parseElements<Output>(
  elements: readonly unknown[],
  elementSchema: z.ZodType<Output>,
  context: z.RefinementCtx,
): Output[] {
  const outputs: Output[] = [];
  for (const element of elements) {
    const result = elementSchema.safeParse(element);
    if (!result.success) {
      context.addIssue({ code: "custom", path: [outputs.length], message: z.prettifyError(result.error) });
      return z.NEVER;
    }
    outputs.push(result.data);
  }
  return outputs;
}

/** `z.array`, but it stops at the first invalid element. `z.array` keeps the issues of all, which exhausts the heap. */
export function createArraySchema<Output>(elementSchema: z.ZodType<Output>): z.ZodType<Output[], unknown[]> {
  return z
    .custom<unknown[]>((value) => Array.isArray(value), "value must be an array")
    .transform((elements, context) => parseElements(elements, elementSchema, context));
}

/** `z.record`, but it stops at the first invalid entry, and validates a `__proto__` key like any other. */
export function createRecordSchema<Value>(
  keySchema: z.ZodType<string>,
  valueSchema: z.ZodType<Value>,
): z.ZodType<Record<string, Value>, Record<string, Value>> {
  const entrySchema = z.tuple([keySchema, valueSchema]);
  return z
    .custom<Record<string, Value>>(
      (value) => typeof value === "object" && value !== null && !Array.isArray(value),
      "value must be an object",
    )
    .transform((record, context) => {
      const entries = parseElements(Object.entries(record), entrySchema, context);
      return entries === z.NEVER ? z.NEVER : Object.fromEntries(entries);
    });
}
