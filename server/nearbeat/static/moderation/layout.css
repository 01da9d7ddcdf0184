/* Page structure, cards and lists, from phone width up. */

.stack, .page, .report { display: grid; grid-template-columns: minmax(0, 1fr); gap: var(--gap); }

.centered {
  display: grid;
  gap: var(--gap);
  align-content: center;
  justify-items: center;
  max-width: 400px;
  min-height: 90vh;
  margin: auto;
  padding: var(--margin);
  text-align: center;
}
.centered img { margin-bottom: var(--gap); }
.centered .stack { width: 100%; margin-top: var(--margin); text-align: start; }
.links { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 24px; }

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--margin);
  padding: 6px max(var(--margin), 50% - 480px) 0;
  border-bottom: 1px solid var(--border);
}
.brand { display: flex; align-items: center; gap: 6px; min-height: var(--target-size); font-weight: 600; }
.brand img { margin-inline-end: 4px; }
.tabs { display: flex; order: 1; gap: 24px; width: 100%; }
.tabs a { gap: 6px; min-height: var(--control-height); color: var(--muted); }
.tabs [aria-current] { box-shadow: 0 2px var(--tint); color: var(--foreground); }
.account { display: flex; align-items: center; gap: var(--margin); margin-inline-start: auto; }
.account .caption { display: none; }

.page { gap: var(--margin); padding: 24px max(var(--margin), 50% - 480px) 64px; }
.back { justify-self: start; margin: -12px 0; }
.title { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px; }
.filters { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: var(--gap); }
.filters .segments { width: 100%; }

.card { overflow: hidden; border-radius: var(--radius); background: var(--card); }
.card-body { padding: 0 var(--margin) var(--margin); }
.note { padding: 14px var(--margin); white-space: pre-line; }
.row + .note { padding-top: 0; }
.empty { display: grid; gap: 4px; justify-items: center; padding: 64px var(--margin); text-align: center; }

.list > li + li { border-top: 1px solid var(--border); }
.row { display: flex; align-items: center; gap: 12px; padding: 14px var(--margin); }
a.row { outline-offset: -2px; }
a.row:hover { background: color-mix(in srgb, var(--border) 40%, transparent); }
.row-text { flex: 1; min-width: 0; }
.row-heading { display: flex; align-items: center; justify-content: space-between; gap: var(--gap); }
.facts { display: flex; flex-wrap: wrap; gap: 0 var(--gap); }

.pagination { display: grid; grid-template: 'previous range next' / 1fr auto 1fr; align-items: center; }
.pagination [rel='prev'] { grid-area: previous; justify-self: start; }
.pagination .caption { grid-area: range; }
.pagination [rel='next'] { grid-area: next; justify-self: end; }

.report { gap: 24px; align-items: start; }
.thread { display: grid; gap: 12px; padding: var(--margin); }
.message { display: grid; gap: 4px; justify-items: start; }
.bubble { max-width: 85%; padding: 8px 14px; border-radius: 18px; background: var(--border); white-space: pre-line; }
.from-reporter { justify-items: end; }
.from-reporter .bubble { background: var(--primary); color: var(--on-primary); }

@media (min-width: 900px) {
  .header { gap: 36px; padding-top: 0; }
  .tabs { order: 0; width: auto; }
  .tabs a { min-height: 60px; }
  .account .caption { display: inline; }
  .page { padding-top: 32px; }
  .filters .segments { width: auto; }
  .report { grid-template-columns: minmax(0, 1fr) 320px; }
  .report > section { grid-column: 1; }
  .report > .decision { position: sticky; top: var(--margin); grid-area: 1 / 2 / span 3; }
}
