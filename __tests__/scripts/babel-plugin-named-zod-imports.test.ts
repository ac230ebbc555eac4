import { transformSync } from "@babel/core";

import namedZodImportsPlugin from "@/scripts/babel-plugin-named-zod-imports";

const APP_FILE = "schemas/call.ts";
const ZOD_FILE = "node_modules/zod/index.js";

function compileSource(filename, source) {
  const { code } = transformSync(source, {
    filename,
    configFile: false,
    presets: ["@babel/preset-typescript"],
    plugins: [namedZodImportsPlugin],
  });
  return code.replace(/\s+/g, " ");
}

test("imports each member that a file reads from zod once", () => {
  expect(compileSource(APP_FILE, 'import * as z from "zod"; z.array(z.int()); z.int();')).toBe(
    'import { array as _array, int as _int } from "zod"; _array(_int()); _int();',
  );
});

test("does not import a member that is only a type", () => {
  expect(compileSource(APP_FILE, 'import * as z from "zod"; const schema: z.ZodType = z.int();')).toBe(
    'import { int as _int } from "zod"; const schema = _int();',
  );
});

test("converts the namespace imports between zod's own files", () => {
  expect(compileSource(ZOD_FILE, 'import * as core from "./core.js"; core.config();')).toBe(
    'import { config as _config } from "./core.js"; _config();',
  );
});

test("does not change a variable that shadows the namespace", () => {
  expect(compileSource(APP_FILE, 'import * as z from "zod"; z.custom(z => z.length);')).toBe(
    'import { custom as _custom } from "zod"; _custom(z => z.length);',
  );
});

test("does not reuse the name of an existing variable", () => {
  expect(compileSource(APP_FILE, 'import * as z from "zod"; const _int = z.int();')).toBe(
    'import { int as _int2 } from "zod"; const _int = _int2();',
  );
});

test("keeps a namespace that has a computed member", () => {
  expect(compileSource(APP_FILE, 'import * as z from "zod"; z.int(); z[name]();')).toBe(
    'import * as _z from "zod"; _z.int(); _z[name]();',
  );
});

test("exports a namespace under its original name", () => {
  expect(compileSource(ZOD_FILE, 'import * as z from "./external.js"; export { z };')).toBe(
    'import * as _z from "./external.js"; export { _z as z };',
  );
});

test("does not change the imports of other packages", () => {
  const source = 'import * as React from "react"; React.memo();';
  expect(compileSource(APP_FILE, source)).toBe(source);
});
