.studio {
  display: flex;
  flex: 1;
  min-height: 0;
  align-items: center;
  justify-content: safe center;
  gap: 40px;
  padding: 0 16px;
  overflow-x: auto;
  background:
    repeating-radial-gradient(
      circle,
      transparent 0 159px,
      color-mix(in srgb, var(--accent) 12%, transparent) 160px,
      transparent 161px
    ),
    radial-gradient(circle, color-mix(in srgb, var(--accent) 12%, transparent), transparent 70%),
    light-dark(var(--background), #05080b);

  &:has(.phone-frame + .phone-frame) {
    gap: clamp(12px, 100vw / 6 - 200px, 40px);
  }
}

.phone-frame {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: clip;
  border: 8px solid #000;
  border-radius: 52px;
  background: var(--background);
  outline: 2px solid var(--line);
  box-shadow: 0 24px 64px #0005;

  &.highlighted {
    outline-color: var(--accent);
  }

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }

  /* The home bar. */
  &::after {
    content: '';
    inset: auto 130px 8px;
    height: 5px;
    border-radius: 3px;
    background: #fff;
  }
}

/* White, inverted against whatever the app draws beneath. */
.status-bar,
.phone-frame::after {
  position: absolute;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 30px auto 36px;
  display: flex;
  align-items: center;
  gap: 5px;
  height: 50px;
  color: #fff;
  font: 15px Inter-SemiBold;

  time {
    flex: 1;
  }
}

.panel {
  /* The primitives are sized for thumbs. With a mouse, seeing all of them at once is worth more. */
  zoom: 0.86;
  display: grid;
  flex: 0 1 540px;
  grid-auto-rows: max-content;
  align-content: safe center;
  gap: 10px;
  min-width: 400px;
  align-self: stretch;
  padding: 18px 0;
  overflow-y: auto;
  scrollbar-color: var(--line) transparent;
  scrollbar-width: thin;

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  section {
    display: grid;
    gap: 4px;
    padding: 10px 14px;
    border: 1px solid var(--line);
    border-radius: 14px;
    background: var(--surface);
  }

  .labelled {
    display: grid;
    grid-template-columns: 120px 1fr;
    align-items: center;
  }
}
