* {
  box-sizing: border-box;
  margin: 0;
}
body {
  --pen-color: #1d2f8a;
  color: #17171a;
  font-family: Print, 'Noto Serif', 'Noto Serif Bengali';
}

.sheet {
  position: relative;
  display: grid;
  grid-template:
    'stamp stamp' auto 'header header' 44px 'aside main' minmax(0, 1fr)
    'footer footer' 44px / 104px minmax(0, 1fr);
  padding: 26px 26px 18px;
  overflow: hidden;
  break-inside: avoid;
}
.legal {
  width: 816px;
  height: 1344px;
}
.a4 {
  width: 794px;
  height: 1122px;
  grid-template-columns: 50px minmax(0, 1fr);
}
header {
  grid-area: header;
  display: flex;
  align-items: center;
  gap: 16px;
}
header > span {
  flex: 1;
  font: 18px 'Noto Sans Bengali';
  letter-spacing: 2px;
}
aside {
  grid-area: aside;
  padding: 20px 12px 0 0;
  color: #4b3a8c;
  font-size: 11px;
  line-height: 1.5;
  text-align: center;
}
aside p {
  margin-bottom: 28px;
  rotate: -3deg;
}
main {
  grid-area: main;
  padding-right: 30px;
}
footer {
  grid-area: footer;
  font-size: 13px;
  line-height: 1.6;
  text-align: center;
}

h1 {
  margin: 0.2em 0;
  font-size: 1.4em;
  text-align: center;
}
h2 {
  margin-top: 0.45em;
  font-size: 1em;
}
p {
  margin-bottom: 0.45em;
}
.headings-underlined h2 {
  text-decoration: underline;
  text-underline-offset: 0.3em;
}
.headings-centered h2 {
  font-size: 1.1em;
  text-align: center;
}
.headings-plain h2 {
  font-weight: normal;
}

table {
  width: 100%;
  margin: 0.3em 0 0.5em;
  border-collapse: collapse;
}
.columns td {
  padding: 0 14px 0 0;
  text-align: left;
  vertical-align: top;
}
.table td {
  padding: 4px 6px;
  font-size: 0.94em;
  line-height: 1.45;
  text-align: center;
}
.rules-grid .table td {
  border: 1px solid;
}
.rules-horizontal .table td {
  border-block: 1px solid;
}
.rules-none .table td {
  vertical-align: top;
}
.rules-none .table tr:first-child {
  font-weight: bold;
}

.stamp {
  grid-area: stamp;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 16px;
  border: 12px double;
  background: repeating-radial-gradient(
    circle,
    transparent 0 4px,
    color-mix(in srgb, currentColor 28%, transparent) 4px 6px
  );
  font: 21px/1.6 'Noto Serif Bengali';
  text-align: center;
}
.stamp strong {
  display: block;
  font-size: 42px;
}
.stamp svg {
  width: 165px;
}
.stamp ellipse {
  fill: none;
  stroke: currentColor;
  stroke-width: 0.6;
}
.stamp text {
  fill: currentColor;
  font-size: 17px;
  font-weight: bold;
  text-anchor: middle;
}

.seal {
  position: absolute;
  display: grid;
  place-content: center;
  border: 5px double;
  color: #5a35a8;
  opacity: 0.5;
  font:
    bold 13px/1.4 'Noto Sans Bengali',
    'Noto Sans';
  text-align: center;
  mix-blend-mode: multiply;
}
.round {
  width: 124px;
  height: 124px;
  border-radius: 50%;
}
.rectangular {
  padding: 6px 12px;
}
.signature {
  width: 140px;
  overflow: visible;
  fill: none;
  stroke: var(--pen-color);
  stroke-width: 1.3;
}
.portrait {
  width: 84px;
  margin-bottom: 18px;
}
.handwriting {
  color: var(--pen-color);
  font: 1.4em/1 Handwriting;
  letter-spacing: 2px;
  white-space: pre;
}
.handwriting span {
  display: inline-block;
}
