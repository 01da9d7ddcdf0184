/* The app's design tokens, and the typography built on them. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #1c1c1e);
  --card: light-dark(#f2f2f7, #2c2c2e);
  --border: light-dark(#e1e1e8, #3a3a3c);
  --foreground: light-dark(#0a0a0a, #ffffff);
  --muted: light-dark(#626267, #a8a8ae);
  --tint: light-dark(#0066d6, #409cff);
  --primary: light-dark(#0066d6, #0a6fe0);
  --on-primary: #ffffff;
  --warning: light-dark(#b24d00, #ff9f0a);
  --success: light-dark(#1e7b35, #30d158);
  --destructive: light-dark(#d70015, #ff6961);
  --margin: 16px;
  --gap: 10px;
  --radius: 14px;
  --control-height: 50px;
  --target-size: 44px;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--foreground);
  font: 0.9375rem/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1 { font-size: 1.875rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: 1.0625rem; font-weight: 600; }
strong { color: var(--foreground); font-weight: 600; }
a { color: inherit; text-decoration: none; }
ol, ul { list-style: none; }
time { white-space: nowrap; }
:focus-visible { outline: 2px solid var(--tint); outline-offset: 2px; }

.muted { color: var(--muted); }
.caption { color: var(--muted); font-size: 0.8125rem; }
.error { color: var(--destructive); }
.truncated { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
