@font-face {
  font-family: Rubik;
  src: url(/assets/rubik-400.ttf);
  font-display: swap;
}
@font-face {
  font-family: Rubik;
  src: url(/assets/rubik-600.ttf);
  font-weight: 600 700;
  font-display: swap;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 520px;
  margin: auto;
  background: var(--page);
  color: var(--primaryText);
  font:
    16px/1.5 Rubik,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 28px;
  line-height: 1.2;
}
h2 {
  font-size: 20px;
}
a {
  color: var(--accent);
}
ul {
  display: grid;
  gap: 8px;
  padding-inline-start: 20px;
}
dt,
.secondary {
  color: var(--secondaryText);
}
dd {
  font-weight: 600;
}
dd,
.multiline {
  white-space: pre-line;
}
label {
  display: grid;
  gap: 4px;
  margin-bottom: 8px;
}
input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--secondaryText);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
footer {
  padding: 16px 20px 32px;
  text-align: center;
  font-size: 14px;
}
footer a {
  display: inline-block;
  padding: 12px;
}
.brand {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 8px;
  margin-bottom: 4px;
  font-size: 20px;
  font-weight: 600;
}
.brand img,
.centered img {
  border-radius: 24%;
}
.content {
  display: grid;
  gap: 12px;
  padding: 20px;
}
.content > h1 {
  margin-top: 12px;
}
.centered {
  justify-items: center;
  padding-block: 120px 80px;
  text-align: center;
}
.banner {
  position: relative;
  display: grid;
  align-items: end;
  min-height: 280px;
  overflow: hidden;
  border-radius: 0 0 28px 28px;
  background: var(--toast);
  color: var(--onPhoto);
}
.banner img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.banner div {
  position: relative;
  padding: 64px 20px 20px;
  background: linear-gradient(var(--photoScrimClear), var(--photoScrim) 75%);
}
.invitation,
.warning {
  padding: 12px 16px;
  border-radius: 14px;
}
.invitation {
  background: var(--accentTint);
  color: var(--accent);
  font-size: 14px;
}
.invitation strong {
  display: block;
  color: var(--primaryText);
  font-size: 18px;
}
.card,
.tiles div {
  border: 1px solid var(--line);
  background: var(--card);
}
.card {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 18px;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
}
.tiles div {
  padding: 12px 4px;
  border-radius: 14px;
  text-align: center;
  font-size: 14px;
  line-height: 1.4;
}
.rows div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}
.rows dt {
  flex: none;
}
.rows dd {
  text-align: end;
}
.buttons {
  display: flex;
  gap: 8px;
  width: 100%;
}
.button {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 52px;
  padding: 4px 12px;
  border: 1px solid var(--line);
  border-radius: 28px;
  background: var(--card);
  color: var(--primaryText);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
.primary {
  border: 0;
  background: var(--fill);
  color: var(--onFill);
}
.warning,
.destructive {
  border-color: var(--negative);
  background: var(--negativeTint);
  color: var(--negative);
}
