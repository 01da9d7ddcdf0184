/* Buttons, fields, filters, badges and dialogs. */

button, input { border: 0; background: none; color: inherit; font: inherit; }

.button, .link, .tabs a, .segments a, .chips a {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: var(--target-size);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
:is(a, button):active { opacity: 0.7; }

.link { color: var(--tint); }
.link:hover { text-decoration: underline; }

.button {
  min-height: var(--control-height);
  padding: 0 20px;
  border-radius: var(--radius);
  background: var(--background);
  color: var(--tint);
}
.button:hover { box-shadow: inset 0 0 0 1px currentColor; }
.button.destructive { color: var(--destructive); }
.button.primary { background: var(--primary); color: var(--on-primary); }
.button.primary:hover { box-shadow: none; filter: brightness(0.92); }

label { display: grid; gap: 6px; color: var(--muted); font-size: 0.8125rem; font-weight: 600; }
label input {
  width: 100%;
  height: var(--control-height);
  padding: 0 var(--margin);
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card);
  color: var(--foreground);
  font-size: 1.0625rem;
  font-weight: 400;
}
input:focus-visible { outline-offset: -2px; }
input.code { font-size: 1.625rem; font-weight: 700; letter-spacing: 0.3em; text-align: center; }
input[aria-invalid] { border-color: var(--destructive); outline-color: var(--destructive); }

.segments { display: flex; padding: 3px; border-radius: 12px; background: var(--card); }
.segments a { flex: auto; padding: 0 14px; border-radius: 9px; color: var(--muted); }
.segments [aria-current] { background: var(--background); color: var(--foreground); }

.chips { display: flex; flex-wrap: wrap; gap: 6px; font-size: 0.8125rem; }
.chips a { padding: 0 14px; border: 1px solid var(--border); border-radius: 22px; color: var(--muted); }
.chips [aria-current] { border-color: var(--tint); color: var(--tint); }
:is(.tabs, .segments, .chips) a:not([aria-current]):hover { color: var(--foreground); }

.badge, .count { flex: none; border-radius: 12px; font-size: 0.8125rem; font-weight: 600; }
.count { padding: 1px 7px; background: var(--primary); color: var(--on-primary); }
.badge { display: inline-block; padding: 2px 10px; border: 1px solid; color: var(--muted); }
.badge-open { color: var(--warning); }
.badge-actioned { color: var(--success); }
.badge-suspended { color: var(--destructive); }

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--target-size);
  height: var(--target-size);
  border-radius: 50%;
  color: var(--on-primary);
  font-size: 1.0625rem;
  font-weight: 600;
}
.avatar-0 { background: #c2407a; }
.avatar-1 { background: #2f6fd0; }
.avatar-2 { background: #b25a10; }
.avatar-3 { background: #23806a; }
.avatar-4 { background: #6a55cc; }

.notice { padding: 12px var(--margin); border-radius: var(--radius); background: var(--card); color: var(--success); font-weight: 600; }

.dialog {
  width: min(420px, 100vw - 2 * var(--margin));
  max-height: 90vh;
  margin: auto;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  color: inherit;
}
.dialog::backdrop { background: rgb(0 0 0 / 55%); }
.dialog label { margin: 6px 0; }
.dialog label input { background: var(--background); }
.dialog-buttons { display: grid; grid-template-columns: 1fr 1fr; gap: var(--gap); }
