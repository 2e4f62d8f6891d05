body {
  margin: 0;
}

main {
  --page: #f3f1ec;
  --card: #fff;
  --well: #f5f5f5;
  --text: #2a2a2a;
  --muted: #6b6b70;
  --accent: #e4760f;
  --accent-text: #a85200;
  --accent-tint: #ffe9d4;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px 24px;
  font-size: 14px;
  line-height: 1.4;
  color: var(--text);
  background: var(--page);
}

main[data-theme='dark'] {
  --page: #171718;
  --card: #2a2a2a;
  --well: #202020;
  --text: #f2f2f2;
  --muted: #b0b0b0;
  --accent: #ff9500;
  --accent-text: #ff9500;
  --accent-tint: #3d2a12;
}

iframe {
  flex: none;
  border: 10px solid #0c0c0d;
  border-radius: 54px;
  background: var(--card);
  box-shadow:
    0 0 0 2px #55555a,
    0 24px 60px #0003;
}
iframe[data-frame='small'] {
  border-radius: 20px;
}

aside {
  flex: 1 1 340px;
  max-width: 800px;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  gap: 12px;
}
header {
  grid-column: 1 / -1;
  padding: 8px 0 4px;
}
h1 {
  margin: 0;
  font-size: 24px;
}
h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0 0 2px;
  font-size: 15px;
  font-weight: 600;
}
p,
small {
  display: block;
  margin: 0;
  color: var(--muted);
}
small {
  font-size: 12px;
}
strong,
a {
  font-weight: 600;
}
a {
  color: var(--accent-text);
}

.column,
section {
  display: flex;
  flex-direction: column;
  min-width: 0;
}
.column {
  gap: 12px;
}
section {
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}

button,
input,
.entry {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  font-size: inherit;
  color: inherit;
  background: var(--well);
}
button,
summary {
  cursor: pointer;
}
button:hover,
button[aria-pressed='true'] {
  background: var(--accent-tint);
}
button[aria-pressed='true'] {
  color: var(--accent-text);
  font-weight: 600;
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.logins button,
.entry {
  text-align: left;
}
.actions,
.send,
.choice,
summary {
  display: flex;
  align-items: center;
  gap: 8px;
}
.actions button,
.send input,
.segments,
summary span {
  flex: 1;
  min-width: 0;
}
.send button {
  width: 68px;
}

.choice > span {
  width: 92px;
  color: var(--muted);
}
.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--well);
}
.segments button {
  flex: 1;
  padding: 6px 2px;
  border-radius: 8px;
  font-size: 13px;
  white-space: nowrap;
}

code {
  font-size: 20px;
  font-weight: 600;
  letter-spacing: 1px;
  color: var(--accent-text);
  user-select: all;
}
pre {
  max-height: 160px;
  margin: 6px 0 0;
  overflow: auto;
  font-size: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
