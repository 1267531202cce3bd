:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

body {
  margin: 0;
  -webkit-font-smoothing: antialiased;
}

#root {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that is read from it. */
[style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

#splash-screen {
  position: fixed;
  inset: 0;
  background: #1c1c1d;
}

.status-bar,
.home-indicator {
  position: fixed;
  pointer-events: none;
  /* Black over light content and white over dark content. */
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 5px;
  height: var(--inset-top);
  padding: 0 28px 0 40px;
  font: 16px Inter-SemiBold;
  /* The glyphs are not painted; they only mask the filter. */
  color: transparent;
  -webkit-mask: linear-gradient(black 0 0) text;

  time {
    flex: 1;
  }
}

.home-indicator {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
}

/* A small phone with a home button. */
@media (width < 360px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .status-bar {
    padding: 0 8px;
    font-size: 12px;
  }

  .home-indicator {
    display: none;
  }
}
