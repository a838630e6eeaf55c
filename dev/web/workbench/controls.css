/* The workbench's buttons, fields and readouts. */

.workbench {
  & :where(p, ul) {
    margin: 0;
  }

  & :where(svg) {
    flex: none;
  }

  & :where(b, output) {
    color: var(--text);
    font-family: 'Inter-SemiBold';
    font-weight: normal;
    font-variant-numeric: tabular-nums;
  }

  & :where(button, .button, select) {
    box-sizing: border-box;
    min-height: 32px;
    padding: 0 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  & :where(button, .button) {
    position: relative;
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: 6px;
    font-family: 'Inter-SemiBold';
    text-decoration: none;
    white-space: nowrap;

    &:hover {
      filter: brightness(0.96);
    }

    &:active {
      filter: brightness(0.9);
    }

    &:disabled {
      opacity: 0.5;
      pointer-events: none;
    }

    &[aria-pressed='true'] {
      border-color: var(--accent);
      background: var(--accent-tint);
    }

    &.primary {
      border-color: var(--accent);
      background: var(--accent);
      color: var(--surface);
    }
  }

  & :is(:focus-visible, .button:has(:focus-visible)) {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }

  & input[type='file'] {
    position: absolute;
    width: 1px;
    opacity: 0;
  }

  & input[role='switch'] {
    appearance: none;
    width: 32px;
    height: 18px;
    margin: 0;
    border-radius: 9px;
    background: #868d9b radial-gradient(circle, #fff 6.5px, transparent 7.25px)
      left / 18px no-repeat;
    cursor: pointer;
    transition: background 0.15s;

    &:checked {
      background-color: var(--accent);
      background-position: right;
    }
  }

  & [role='alert'] {
    color: #b3261e;
    overflow-wrap: anywhere;
  }
}

.hint {
  color: var(--text-muted);
  font-size: 12px;
  line-height: 16px;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;

  & > :is(button, .button) {
    flex: auto;
  }
}

.two-columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;

  &:has(.field) {
    gap: 2px 24px;
  }
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;

  .panel & select {
    width: calc(50% - 3px);
  }
}

.swatch {
  display: inline-block;
  flex: none;
  width: 9px;
  height: 9px;
  border-radius: 50%;
  box-shadow: inset 0 0 0 1px #16181d26;
}

.quick-start button {
  min-height: 46px;
  font-size: 15px;
}

.buddies button {
  padding: 0 4px;
}

.lock-note {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 10px;
  border-radius: 8px;
  background: var(--inset);
  color: var(--text-muted);
  font-size: 12px;
  line-height: 16px;

  &[data-locked='true'] {
    background: #fff1d6;
    color: #6b4200;
  }
}

.arrow-keys {
  display: grid;
  grid-template: '. ArrowUp .' 'ArrowLeft ArrowDown ArrowRight' / 1fr 1fr 1fr;
  gap: 4px;
  touch-action: none;

  & button {
    min-height: 36px;
    background: var(--inset);
  }
}

.pad-notes {
  display: grid;
  grid-template-rows: 1fr 36px;
}

.status-flags,
.legend {
  display: flex;
  justify-content: space-between;
  gap: 6px;
  padding: 0;
  list-style: none;
}

.status-flags li {
  flex: auto;
  padding: 3px 0;
  border-radius: 12px;
  background: var(--inset);
  color: var(--text-muted);
  font-size: 12px;
  text-align: center;

  &[data-on='true'] {
    background: var(--text);
    color: var(--surface);
  }
}

.plot {
  overflow: hidden;
}
