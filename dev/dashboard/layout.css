:root {
  color-scheme: light dark;
  --accent: light-dark(#e4760f, #ff9f45);
  --background: light-dark(#e9e6e1, #121213);
  --bezel: light-dark(#2a2a2a, #4a4a4d);
  --border: light-dark(#dcd8d2, #47474a);
  --card: light-dark(#ffffff, #1f1f21);
  --error: light-dark(#b02c1f, #ff8c80);
  --link: light-dark(#a84e00, #ffb36b);
  --secondary-text: light-dark(#616166, #ababb0);
  --surface: light-dark(#f6f4f1, #2e2e30);
  --text: light-dark(#2a2a2a, #f4f2ef);
}

* {
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 28px;
}

main {
  display: flex;
  align-items: center;
  gap: 24px;
  height: 100vh;
}

iframe {
  display: block;
  width: min(390px, 100vw - 32px);
  height: min(844px, 100vh - 64px);
  border: 6px solid var(--bezel);
  border-radius: 50px;
  background: var(--bezel);
}

figcaption {
  padding-top: 6px;
  color: var(--secondary-text);
  text-align: center;
}

aside {
  box-sizing: border-box;
  display: grid;
  grid-template-columns: 100%;
  align-content: start;
  gap: 12px;
  width: 320px;
  height: 100vh;
  padding-block: 24px;
  overflow-y: auto;
  scrollbar-width: none;
}

h1 {
  display: flex;
  align-items: center;
  gap: 7px;
  font: 20px Inter-Bold;

  span {
    color: var(--secondary-text);
    font-family: Inter-Regular;
  }
}

h2 {
  font: 14px Inter-SemiBold;
}

.card {
  padding: 16px;
  border-radius: 20px;
  background: var(--card);
}

ul {
  list-style: none;

  &:empty::after {
    content: attr(data-placeholder);
    color: var(--secondary-text);
  }
}

[role='alert'] {
  color: var(--error);
}

@media (width < 1200px) {
  figure[data-selected='false'] {
    /* Unlike `display: none`, this keeps the size of the hidden phone's viewport. */
    position: fixed;
    visibility: hidden;
  }
}
