button,
input,
select {
  box-sizing: border-box;
  border: 0;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;

  &:active,
  &:disabled {
    opacity: 0.6;
  }
}

.primary {
  height: 44px;
  border-radius: 22px;
  background: var(--text);
  color: var(--card);
  font: 14px Inter-SemiBold;
}

.actions,
.segments {
  display: flex;

  button {
    flex: 1;
    height: 32px;
    border-radius: 16px;
    font-family: Inter-SemiBold;
  }
}

.actions {
  gap: 8px;
  margin-top: 8px;
}

.segments {
  margin-bottom: 8px;
  padding: 3px;
  border-radius: 19px;
  background: var(--surface);

  [aria-pressed='true'] {
    background: var(--card);
    box-shadow: 0 0 0 1px var(--border) inset;
  }
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 36px;

  select,
  [type='text'] {
    width: 176px;
    height: 28px;
    padding-inline: 8px;
    border-radius: 8px;
    text-overflow: ellipsis;
  }
}

[role='switch'] {
  appearance: none;
  width: 38px;
  height: 22px;
  border-radius: 11px;
  background: radial-gradient(white 8.5px, transparent 9px) left / 22px no-repeat var(--border);
  cursor: pointer;
  transition: background 150ms;

  &:checked {
    background-color: var(--accent);
    background-position: right;
  }
}

.item {
  box-sizing: border-box;
  width: 100%;
  margin-top: 8px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--surface);
  overflow-wrap: anywhere;
  text-align: start;
  white-space: pre-line;

  small,
  strong,
  summary {
    display: block;
  }

  small {
    color: var(--secondary-text);
    font-size: 12px;
  }

  strong {
    font: 13px/1.4 Inter-SemiBold;
  }

  a,
  code {
    color: var(--link);
  }

  code {
    float: right;
    font: 16px/1.1 Inter-Bold;
    user-select: all;
  }

  p {
    margin-top: 8px;
  }
}
