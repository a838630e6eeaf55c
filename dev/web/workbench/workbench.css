/* The workbench's layout. It is light, so that the dark app stands apart. */

.workbench {
  --surface: #ffffff;
  --canvas: #e9ebef;
  --inset: #f3f4f7;
  --border: #d5d9e0;
  --text: #16181d;
  --text-muted: #565c69;
  --accent: #1d5fd6;
  --accent-tint: #e6eefc;

  flex: 1;
  display: grid;
  grid-template: auto minmax(0, 1fr) / 340px minmax(0, 1fr) 360px;
  background: var(--surface);
  color: var(--text);
  color-scheme: light;
  font-size: 13px;
  line-height: 18px;

  & > header {
    grid-column: 1 / -1;
    display: flex;
    align-items: center;
    gap: 16px;
    padding: 10px 16px;
    border-bottom: 1px solid var(--border);

    & nav {
      margin-left: auto;
    }
  }

  & h1 {
    margin: 0;
    font: 20px 'Nunito-ExtraBold';
    white-space: nowrap;

    & span {
      color: var(--text-muted);
    }
  }

  & > main {
    display: grid;
    grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
    gap: 16px;
    padding: 16px;
    border-inline: 1px solid var(--border);
    background: var(--canvas) radial-gradient(#c6cbd4 1px, transparent 1px) 0
      0 / 20px 20px;
  }
}

.sidebar {
  position: relative;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 14px 16px 16px;

  & + & {
    border-top: 1px solid var(--border);
  }

  & h2 {
    margin: 0;
    color: var(--text-muted);
    font: 11px / 16px 'Inter-SemiBold';
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
}

.phone-container {
  position: relative;
}

.phone {
  position: absolute;
  top: 50%;
  left: 50%;
  overflow: hidden;
  border: solid #1c1e25;
  border-radius: 42px;
  background: #05060a;
  box-shadow:
    0 0 0 2px #6b7180,
    0 24px 48px -12px #16181d73;

  & iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.phone-toolbar {
  z-index: 1;
  justify-self: center;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px 12px;
  padding: 6px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

#scene-menu:popover-open {
  inset: 48px 16px auto auto;
  display: grid;
  grid-template-columns: 1fr 1fr;
  max-height: 80vh;
  padding: 8px;
  border: 1px solid var(--border);
  border-radius: 12px;
  box-shadow: 0 12px 32px #16181d29;

  & > * {
    padding: 6px 8px;
  }

  & p {
    grid-column: 1 / -1;
  }

  & a {
    border-radius: 6px;
    color: var(--accent);
    text-decoration: none;

    &:hover {
      background: var(--accent-tint);
    }
  }
}

@media (width < 1100px) {
  .workbench {
    grid-template:
      auto minmax(720px, calc(100vh - 53px))
      max-content / 340px minmax(0, 1fr);
    overflow-y: auto;
  }

  .sidebar:last-child {
    grid-column: 1 / -1;
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
    align-items: start;

    & .panel {
      border-top: 1px solid var(--border);
    }
  }
}

@media (width < 720px) {
  .workbench {
    grid-template: none / minmax(0, 1fr);
    grid-auto-rows: max-content;

    & > header > .hint {
      display: none;
    }

    & > main {
      grid-row: 3;
      height: 90vh;
    }

    /* The phone goes between the first panel and the others. */
    & .sidebar {
      display: contents;
    }
  }
}
