/* The sidebar, the page frame and layout primitives. */

:root {
  --sidebar-width: 232px;
}

.sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: var(--sidebar-width);
  padding: 16px 12px 12px;
  background: var(--primary);
  color: var(--surface);
}

.sidebar > :focus-visible,
.navigation :focus-visible {
  outline-color: var(--accent);
}

.brand,
.brand:hover {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 2px 6px;
  color: inherit;
  font-size: 1.375rem;
  font-weight: 700;
  text-decoration: none;
}

.logo {
  flex: none;
  width: 36px;
}

.logo-beam {
  stroke: var(--accent);
}

.navigation {
  position: relative;
  display: grid;
  flex: 1;
  align-content: start;
  gap: 1px;
  margin: -4px -12px;
  padding: 4px 12px;
  overflow: hidden auto;
  scrollbar-color: var(--on-primary-muted) transparent;
  scrollbar-width: thin;
}

.navigation a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: clamp(30px, 4.2vh, 38px);
  padding: 4px 12px;
  border-radius: var(--radius-small);
  color: var(--primary-tint);
  font-weight: 400;
  text-decoration: none;
}

.navigation a:hover,
.account-button:hover {
  background: var(--primary-dark);
}

.navigation a[aria-current] {
  background: var(--surface);
  color: var(--primary);
  font-weight: 700;
}

.navigation i {
  flex: none;
  width: 22px;
  text-align: center;
}

.navigation-label {
  padding: 14px 12px 4px;
  color: var(--on-primary-muted);
  font-size: 0.8125rem;
}

.account-button {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 6px 4px;
  border-radius: var(--radius-small);
  text-align: left;
}

.account-name {
  display: grid;
}

.account-name > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.account-name small {
  color: var(--on-primary-muted);
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-height: 100vh;
  border-left: var(--sidebar-width) solid var(--primary);
  padding: 28px max(32px, (100vw - var(--sidebar-width) - 1440px) / 2) 48px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.page-header:not(:has(.button, .segmented)) {
  flex-wrap: nowrap;
}

.page-heading {
  flex: 1 1 auto;
  min-width: min(300px, 100%);
}

/* A long subtitle wraps, and does not push the actions to their own line. */
.page-heading > p {
  contain: inline-size;
}

.page-actions,
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.cluster.toolbar {
  justify-content: space-between;
  gap: 12px;
}

.breadcrumb a {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  margin-bottom: 6px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 16px;
}

.columns.with-aside {
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
}

.section-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
  margin: 4px 0 10px;
}

.stack > .section-header,
.page > .section-header {
  margin-bottom: -4px;
}

.public {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100vh;
  padding: 40px 16px;
}

.public .brand {
  color: var(--primary);
  font-size: 2rem;
}

.public .logo {
  width: 56px;
}

/* Safari on iOS zooms in on a focused field whose text is under 16 px. */
:where(.public) input {
  font-size: 1rem;
}

.card.public-card {
  width: min(100%, 440px);
  padding: clamp(20px, 6vw, 32px);
  border-radius: var(--radius-large);
}

.card.public-card.wide {
  width: min(100%, 780px);
}

.public-card h1 {
  font-size: 1.5rem;
}

@media screen and (width < 1100px) {
  :root {
    --sidebar-width: 70px;
  }

  .sidebar .brand span,
  .navigation span,
  .account-name {
    position: absolute;
    width: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
  }

  .navigation-label {
    margin: 8px;
    padding: 0;
    border-top: 1px solid var(--on-primary-muted);
    opacity: 0.4;
  }

  .page {
    padding-inline: 20px;
  }

  .columns,
  .columns.with-aside {
    grid-template-columns: minmax(0, 1fr);
  }
}

.button.skip-link {
  position: fixed;
  top: 12px;
  left: 12px;
  z-index: 1;
  min-width: 208px;
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}
