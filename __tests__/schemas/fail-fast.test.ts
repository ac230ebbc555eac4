import { z } from "zod";

import callFile from "@/__tests__/fixtures/v1/call-file.json";
import { createArraySchema, createRecordSchema } from "@/schemas/fail-fast";
import { sharedCallSchema } from "@/schemas/share-packet";

test("an array checks no element after the first invalid one", () => {
  const isValid = jest.fn((value) => value === 1);
  createArraySchema(z.custom(isValid)).safeParse([1, 2, 3, 4]);
  expect(isValid).toHaveBeenCalledTimes(2);
});

test("a record checks no entry after the first invalid one", () => {
  const isValid = jest.fn((value) => value === 1);
  createRecordSchema(z.string(), z.custom(isValid)).safeParse({ a: 1, b: 2, c: 3 });
  expect(isValid).toHaveBeenCalledTimes(2);
});

test("a record validates a __proto__ key", () => {
  const schema = createRecordSchema(z.string().regex(/^[a-z]+$/), z.int());
  expect(schema.safeParse(JSON.parse('{"__proto__":1}')).success).toBe(false);
});

test("a call file with 340,000 invalid publications has one issue", () => {
  const publications = Array(340_000).fill({});
  expect(sharedCallSchema.safeParse({ ...callFile, publications }).error.issues).toMatchObject([
    { path: ["publications", 0] },
  ]);
});
