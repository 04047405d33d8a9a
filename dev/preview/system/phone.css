.preview {
  display: flex;
  height: 100dvh;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: var(--color-border);
  color: var(--color-foreground);
  font:
    14px/20px Manrope-Medium,
    sans-serif;
}

.preview :is(h2, strong, time, output, dd, .pill) {
  font-family: Manrope-Bold, sans-serif;
  font-weight: normal;
}

.phone {
  --status-bar-height: 24px;
  position: relative;
  width: 100%;
  height: 100%;
  flex: none;
  padding-top: var(--status-bar-height);
  overflow: hidden;
  background: var(--color-background);
}

@media (min-height: 700px) {
  .phone {
    --status-bar-height: 44px;
  }
}

.app {
  width: 100%;
  height: 100%;
}

.glyph {
  font-family: MaterialDesignIcons;
  line-height: 1;
}

.pill {
  min-height: 36px;
  padding: 0 16px;
  border-radius: 999px;
  background: var(--color-surface-muted);
  color: var(--color-foreground);
}

.pill:active,
.pill:disabled {
  opacity: 0.5;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  height: var(--status-bar-height);
  align-items: center;
  justify-content: space-between;
  padding: 0 28px;
}

.status-bar .glyph {
  margin-left: 3px;
  font-size: 15px;
}

.status-bar button {
  height: 100%;
  padding: 0 16px;
  font-size: 12px;
}

.wallpaper {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 16px;
  padding: calc(var(--status-bar-height) + 24px) 12px 32px;
  background: linear-gradient(160deg, #2f4566, #141b2b 70%);
}

.wallpaper,
.wallpaper ~ .status-bar {
  color: white;
}

.phone:has(.wallpaper) .app {
  visibility: hidden;
}

.wallpaper > .glyph {
  font-size: 22px;
}

.wallpaper time {
  font-size: 72px;
  letter-spacing: -2px;
  line-height: 1;
}

.wallpaper ul {
  width: 100%;
  flex: 1;
  overflow-y: auto;
  scrollbar-width: none;
}

.phone .pill {
  min-width: 160px;
  min-height: 48px;
}

.notice {
  display: flex;
  width: 100%;
  align-items: center;
  gap: 12px;
  margin-top: 8px;
  padding: 12px 14px;
  border-radius: 20px;
  background: var(--color-surface);
  color: var(--color-foreground);
  overflow-wrap: anywhere;
  text-align: left;
}

.notice img {
  width: 36px;
}

.notice strong {
  display: block;
}

.scrim {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: end;
  padding: 8px;
  background: rgb(0 0 0 / 50%);
}

.prompt {
  display: grid;
  gap: 8px;
  padding: 28px 20px 20px;
  border-radius: 32px;
  background: var(--color-surface);
  text-align: center;
}

.prompt .glyph {
  font-size: 48px;
}

.prompt h2 {
  margin: 8px 0 16px;
  font-size: 18px;
  line-height: 24px;
}

.prompt .pill:first-of-type {
  background: var(--color-foreground);
  color: var(--color-surface);
}

#sign-in[open] {
  inset: calc(var(--status-bar-height) + 8px) 0 0;
  display: grid;
  width: auto;
  height: auto;
  grid-template-rows: auto 1fr;
  overflow: hidden;
  border-radius: 20px 20px 0 0;
  background: var(--color-surface);
  box-shadow: 0 0 0 100px rgb(0 0 0 / 35%);
  color: inherit;
}

#sign-in button {
  padding: 14px 16px;
  font-family: Manrope-Bold, sans-serif;
}

#sign-in iframe {
  width: 100%;
  height: 100%;
  background: var(--color-background);
}

@media (min-width: 820px) {
  .phone {
    width: 390px;
    height: min(844px, 100dvh - 40px);
    border-radius: 40px;
    box-shadow: 0 0 0 8px black;
  }

  .status-bar button {
    display: none;
  }
}
