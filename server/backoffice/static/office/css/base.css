/* Fonts, design tokens, element defaults and utilities. The tokens match constants/theme.ts. */

@font-face {
  font-family: Roboto;
  font-weight: 100 900;
  font-display: swap;
  src: url("../vendor/roboto/roboto-latin-ext-wght-normal.woff2");
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

@font-face {
  font-family: Roboto;
  font-weight: 100 900;
  font-display: swap;
  src: url("../vendor/roboto/roboto-latin-wght-normal.woff2");
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: "Font Awesome 6 Free";
  font-weight: 900;
  font-display: block;
  src: url("../vendor/fontawesome/fa-solid-900.woff2");
}

:root {
  --primary: #134686;
  --primary-dark: #0d3566;
  --primary-tint: #eaf5ff;
  --on-primary-muted: #c3d4ea;
  --link: #0f6cbd;
  --background: #f2f5f8;
  --surface: #ffffff;
  --surface-hover: #f8fafc;
  --text: #242424;
  --text-secondary: #6a6982;
  --success: #0d8042;
  --success-tint: #e7f7ee;
  --danger: #c50f1f;
  --danger-dark: #9e0c19;
  --danger-tint: #ffeced;
  --warning: #856404;
  --warning-tint: #fff3cd;
  --accent: #ff9800;
  --divider: #e0e4ea;
  --input-border: #83829a;
  --radius-small: 8px;
  --radius: 12px;
  --radius-large: 16px;
  --control-height: 44px;
  --shadow: 0 12px 40px rgb(13 33 62 / 22%);
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 Roboto,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
dl,
dd,
figure {
  margin: 0;
}

h1 {
  font-size: 2rem;
  line-height: 1.2;
}

h2 {
  font-size: 1.125rem;
  font-weight: 500;
}

h3 {
  font-size: 1rem;
  font-weight: 500;
}

small {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 400;
}

a {
  color: var(--link);
  font-weight: 500;
  text-decoration: none;
}

a:hover,
:where(p, .prose li) a {
  text-decoration: underline;
}

:where(button, input, select, textarea) {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
}

button,
summary {
  cursor: pointer;
}

img {
  max-width: 100%;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

[tabindex="-1"]:focus-visible {
  outline: none;
}

[hidden] {
  display: none !important;
}

.fa-solid {
  font-weight: 900;
}

.muted {
  color: var(--text-secondary);
}

.centered {
  text-align: center;
}

.nowrap {
  white-space: nowrap;
}

.multiline {
  white-space: pre-line;
}

.text-primary {
  color: var(--primary);
}

.text-success {
  color: var(--success);
}

.text-warning {
  color: var(--warning);
}

.text-danger {
  color: var(--danger);
}

.tone-neutral {
  background: var(--background);
  color: var(--text-secondary);
}

.tone-primary {
  background: var(--primary-tint);
  color: var(--primary);
}

.tone-success {
  background: var(--success-tint);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media screen {
  .print-only {
    display: none !important;
  }
}
