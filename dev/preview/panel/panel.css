/* In a narrow window the panel is a popover, which the status bar opens. */
#panel {
  inset: 44px 0 auto;
  width: min(340px, 100% - 16px);
  max-height: calc(100dvh - 56px);
  gap: 12px;
  align-items: start;
  padding: 8px;
  border-radius: 24px;
  background: var(--color-border);
  color: inherit;
}

#panel:popover-open {
  display: grid;
  box-shadow: 0 8px 40px rgb(0 0 0 / 40%);
}

#panel > div {
  display: grid;
  gap: 12px;
}

#panel section {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--color-surface);
}

#panel h2 {
  margin-bottom: 6px;
  font-size: 16px;
}

#panel hr {
  margin: 8px 0;
  border-color: var(--color-border);
}

#panel output:not(:empty) {
  display: block;
  padding-top: 10px;
  overflow-wrap: anywhere;
  text-align: center;
}

.field {
  display: flex;
  min-height: 36px;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.field :where(select, input:not([role='switch'])) {
  width: 144px;
  height: 30px;
  padding: 0 8px;
  border-radius: 8px;
  background: var(--color-surface-muted);
}

.field select {
  appearance: none;
  background:
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 10 6'%3E%3Cpath d='m1 1 4 4 4-4' fill='none' stroke='gray' stroke-width='1.5'/%3E%3C/svg%3E")
      right 10px center / 10px no-repeat,
    var(--color-surface-muted);
}

.field input::placeholder {
  color: var(--color-foreground-muted);
}

.field [role='switch'] {
  width: 38px;
  height: 22px;
  flex: none;
  padding: 3px;
  border-radius: 11px;
  appearance: none;
  background: var(--color-border);
  cursor: pointer;
}

.field [role='switch']::before {
  display: block;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: var(--color-foreground-muted);
  content: '';
  transition: translate 120ms;
}

.field [role='switch']:checked {
  background: var(--color-accent);
}

.field [role='switch']:checked::before {
  background: var(--color-on-accent);
  translate: 16px;
}

.field .pill {
  min-height: 30px;
}

.actions {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}

.actions .pill {
  flex: 1;
  padding: 0 8px;
}

.actions [type='submit'] {
  min-height: 44px;
  background: var(--color-accent);
  color: var(--color-on-accent);
}

@media (min-width: 820px) {
  #panel {
    position: static;
    display: grid;
    width: auto;
    grid-template-columns: 320px;
    margin: 0;
    padding: 0;
    border-radius: 16px;
  }
}

@media (min-width: 1140px) {
  #panel {
    grid-template-columns: 320px 320px;
  }
}
