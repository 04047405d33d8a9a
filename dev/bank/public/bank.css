@font-face {
  font-family: Manrope;
  font-weight: 500;
  src: url('/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope;
  font-weight: 700;
  src: url('/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Manrope;
  font-weight: 800;
  src: url('/fonts/Manrope-ExtraBold.ttf');
}

html {
  color-scheme: light dark;
}

body {
  max-width: 480px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--color-background);
  color: var(--color-foreground);
  font:
    500 16px/1.5 Manrope,
    sans-serif;
}

header {
  color: var(--color-warning);
  font-size: 13px;
  font-weight: 800;
  letter-spacing: 1px;
  text-transform: uppercase;
}

h1 {
  margin: 4px 0;
  font-size: 28px;
  font-weight: 800;
  letter-spacing: -0.8px;
}

p,
small {
  display: block;
  margin: 0;
  color: var(--color-foreground-muted);
  font-size: 14px;
}

.panel {
  margin-top: 20px;
  overflow: hidden;
  border-radius: 16px;
  background: var(--color-surface);
}

.panel > * + * {
  border-top: 1px solid var(--color-border);
}

button,
summary {
  display: flex;
  box-sizing: border-box;
  width: 100%;
  min-height: 56px;
  align-items: center;
  gap: 12px;
  padding: 14px 20px 14px 16px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

button:hover,
button:active {
  background: var(--color-surface-muted);
}

button::after,
summary::after {
  flex: none;
  width: 7px;
  height: 7px;
  margin-left: auto;
  border: solid var(--color-foreground-muted);
  border-width: 2px 2px 0 0;
  content: '';
  rotate: 45deg;
}

summary {
  font-weight: 700;
}

summary::after {
  rotate: 135deg;
}

[open] summary::after {
  rotate: -45deg;
}

details p {
  padding: 0 16px 16px;
}

.avatar {
  display: grid;
  flex: none;
  width: 40px;
  height: 40px;
  place-items: center;
  border-radius: 12px;
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-weight: 800;
}
