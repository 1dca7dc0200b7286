const SHARED = `
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { font: 93.75%/1.45 'Noto Sans', system-ui, sans-serif; color: #1a1a1a; background: #fff; overflow-wrap: anywhere; font-variant-ligatures: none; }
h2 { font-size: 1.05rem; }
a { color: inherit; text-decoration: none; }
small, dt, footer, .note, .columns, .caption span, .verify p { color: #666; font-size: .87rem; font-weight: 400; }
header { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 1rem 2rem; padding-bottom: 1.1rem; border-bottom: .25rem solid #8ca9ff; }
header > * { flex: 1 1 15rem; }
h1 { font-size: 1.15rem; color: #3f5fc9; }
.pet { font-size: 2.1rem; line-height: 1.25; font-weight: 700; color: inherit; }
address { font-style: normal; text-align: right; }
address > * { display: block; white-space: pre-line; }
.sign { flex: none; width: 1.3em; height: 1.3em; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
.standing { display: flex; flex-wrap: wrap; align-items: center; gap: .2rem .6rem; margin-top: 1.2rem; padding: .8rem 1rem; border-radius: .8rem; }
.standing strong { flex: 1 1 13rem; font-size: 1.1rem; }
.standing .sign { font-size: 1.2rem; }
.valid { color: #1e6b48; background: #e0f2ea; }
.due_soon { color: #854f0b; background: #fff2c6; }
.expired { color: #b23a3a; background: #fdeaea; }
.none, .deceased { color: #404040; background: #f0f0f0; }
.note { margin-top: .8rem; }
.boxes { display: flex; gap: 1.2rem; margin-top: 1.2rem; break-inside: avoid; }
.boxes section { padding: 1rem; border: 1px solid #e3e3e3; border-radius: .8rem; }
.animal { flex: 1; }
dl { display: grid; grid-template-columns: repeat(auto-fill, minmax(9.5rem, 1fr)); gap: .7rem 1rem; margin-top: .6rem; }
dd { font-weight: 700; }
.verify { width: 17rem; text-align: center; }
.verify svg { display: block; width: 11rem; height: 11rem; margin: auto; }
table { width: 100%; margin-top: 1.5rem; border-collapse: collapse; }
th { text-align: left; }
tbody { break-inside: avoid; border-bottom: 1px solid #e3e3e3; }
tbody th, tbody td, .columns th { padding: .5rem .8rem .5rem 0; vertical-align: top; }
tbody small { display: block; }
.caption { display: flex; justify-content: space-between; align-items: baseline; gap: 1rem; }
.columns { border-bottom: 2px solid #1a1a1a; }
.columns th { font-weight: inherit; white-space: nowrap; }
.columns .vaccine { width: 25%; }
.givenAt, .validUntil, .status { white-space: nowrap; }
.current td.validUntil { font-weight: 700; }
tr .status { padding-right: 0; text-align: right; }
.pill { display: inline-flex; align-items: center; gap: .3rem; padding: .1rem .6rem .1rem .35rem; border-radius: 1rem; font-size: .9rem; font-weight: 700; }
.travel td { padding-top: 0; color: #404040; font-size: .9rem; }
.history { color: #404040; }
.history tbody th { font-weight: 400; }
footer { margin-top: 1rem; break-inside: avoid; }`;

const PAPER = `
@page { size: A4; margin: 16mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: #666; } }
@media print { html { font-size: 9.5pt; } }`;

// On a phone each row of a table becomes a card.
const SCREEN = `
@media screen { main { max-width: 54rem; margin: auto; padding: 1.6rem 1.2rem 3rem; } }
@media screen and (max-width: 46rem) {
  address { text-align: left; }
  dl { grid-template-columns: 1fr 1fr; }
  table, thead, thead tr, thead td, tbody { display: block; }
  thead .columns, .caption span { display: none; }
  tbody { margin-top: .7rem; padding: 1rem; border: 1px solid #e3e3e3; border-radius: .8rem; }
  tbody tr { display: grid; grid-template-columns: 1fr 1fr; gap: .6rem 1rem; }
  tbody th, tbody td { padding: 0; }
  tbody th { font-size: 1.1rem; }
  .history tbody th, .travel td { grid-column: 1 / -1; }
  .travel td { margin-top: .6rem; }
  td.status { grid-area: 1 / 2; }
  td.batch, td.vetName { order: 1; }
  td[data-label]::before { content: attr(data-label); display: block; color: #666; font-size: .87rem; font-weight: 400; }
}
@media screen and (max-width: 18rem) {
  main { padding-inline: 18px; }
  .pet { font-size: 1.2rem; }
  .boxes section, .standing, tbody { padding: 16px; }
  dl, tbody tr { grid-template-columns: 1fr; }
  tr td.status { grid-area: 2 / 1; text-align: left; }
}`;

export const PAGE_STYLES = SHARED + PAPER + SCREEN;
