import { kebabCase } from "es-toolkit/string/kebabCase";

import { THEMES, type Theme } from "@/constants/theme";

function formatVariables({ colors, shadows }: Theme): string {
  const colorVariables = Object.entries(colors).map(([name, value]) => `--${kebabCase(name)}: ${value};`);
  return `:root { ${colorVariables.join(" ")} --shadow: ${shadows.card}; }`;
}

export const PAGE_STYLE = `
${formatVariables(THEMES.light)}
@media (prefers-color-scheme: dark) { ${formatVariables(THEMES.dark)} }
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 29rem; margin: 0 auto; padding: clamp(24px, 8vh, 72px) 16px 24px;
  background: var(--background); color: var(--text);
  font: 1rem/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; gap: 6px; margin-bottom: 16px; font-size: 1.25rem; font-weight: 700; }
header svg { width: 40px; height: 40px; fill: var(--accent); }
main {
  display: grid; gap: 16px; padding: 24px 20px; border-left: 4px solid var(--accent); border-radius: 12px;
  background: var(--surface); box-shadow: var(--shadow);
}
h1 { font-size: 1.625rem; line-height: 1.2; letter-spacing: -0.02em; }
p, dd { color: var(--text-secondary); }
strong { display: block; color: var(--text); font-weight: 600; }
dl { border-top: 1px solid var(--border); font-size: 0.9375rem; }
dt { padding-top: 12px; font-weight: 600; }
dd { padding-bottom: 12px; border-bottom: 1px solid var(--border); }
form { display: grid; gap: 8px; }
label { font-size: 0.875rem; font-weight: 600; }
input, button { width: 100%; min-height: 48px; padding: 8px 12px; border: 0; border-radius: 10px; font: inherit; }
input { border: 1px solid var(--text-tertiary); background: var(--surface); color: inherit; }
input[aria-invalid] { border: 2px solid var(--error); }
#code { font-size: 1.5rem; font-variant-numeric: tabular-nums; letter-spacing: 0.2em; text-align: center; }
button { margin-top: 8px; background: var(--accent); color: var(--on-accent); font-weight: 600; cursor: pointer; }
button.destructive { background: var(--error); }
a { display: inline-flex; align-items: center; justify-content: center; min-height: 44px; color: var(--accent); text-decoration: none; }
.link { min-height: 44px; margin: 0; padding: 0; background: none; color: var(--accent); font-weight: 600; text-align: center; }
button:hover, a:hover { opacity: 0.88; }
button:active, a:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
input:focus-visible { outline-offset: -2px; }
input[aria-invalid]:focus-visible { outline-color: var(--error); }
.alternatives { display: grid; padding-top: 8px; margin-bottom: -12px; border-top: 1px solid var(--border); }
.note { font-size: 0.875rem; text-align: center; }
.error { padding: 8px 12px; border-radius: 10px; background: var(--error-tint); color: var(--error); font-size: 0.875rem; }
.success { width: 56px; height: 56px; padding: 12px; border-radius: 50%; background: var(--success-tint); }
.success path { fill: none; stroke: var(--success); stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round; }
nav { display: flex; flex-wrap: wrap; justify-content: center; max-width: 18rem; margin: 16px auto 0; font-size: 0.875rem; }
nav a { flex: 0 0 6rem; }
nav a[aria-current] { color: var(--text); font-weight: 600; }
`;
