:root {
  color-scheme: light dark;
  --canvas: #f8fafc;
  --card: #ffffff;
  --recessed: #f1f5f9;
  --text: #0f172a;
  --second: #475569;
  --action: #1e3a8a;
  --link: #1e3a8a;
  --gold: #9a5b04;
  --error: #b91c1c;
  --border: #0f172a1a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #040814;
    --card: #0d1730;
    --recessed: #091124;
    --text: #f8fafc;
    --second: #cbd5e1;
    --action: #254ab0;
    --link: #60a5fa;
    --gold: #f5c451;
    --error: #f87171;
    --border: #94a3b829;
  }
}

* {
  box-sizing: border-box;
}
body {
  max-width: 480px;
  margin: 0 auto;
  padding: 32px 16px;
  background: var(--canvas);
  color: var(--text);
  font:
    16px/1.5 system-ui,
    Roboto,
    sans-serif;
}
header {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: center;
  margin-bottom: 24px;
  font-size: 28px;
  font-weight: 900;
}
header img {
  width: 48px;
}
header b {
  color: var(--gold);
}
main {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--card);
}
h1 {
  margin: 0 0 8px;
  font-size: 24px;
  line-height: 1.3;
}
h2,
label {
  display: block;
  margin: 16px 0 0;
  font-size: 13px;
  font-weight: 600;
}
p {
  margin: 8px 0;
  color: var(--second);
  overflow-wrap: anywhere;
}
pre,
input {
  width: 100%;
  margin: 6px 0 0;
  padding: 13px 14px;
  border-radius: 16px;
  background: var(--recessed);
  font:
    16px/1.5 system-ui,
    Roboto,
    sans-serif;
}
pre {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  user-select: all;
}
input {
  border: 1.5px solid #64748b;
  color: inherit;
}
.error {
  padding: 12px;
  border-radius: 12px;
  background: #ef444424;
  color: var(--error);
}
.button {
  display: block;
  width: 100%;
  margin-top: 24px;
  padding: 16px;
  border: 0;
  border-radius: 28px;
  background: var(--action);
  color: #ffffff;
  font: inherit;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.aside {
  display: block;
  margin-top: 8px;
  padding: 12px;
  color: var(--link);
  text-align: center;
}
footer {
  margin-top: 24px;
  color: var(--second);
  font-size: 12px;
  text-align: center;
}
