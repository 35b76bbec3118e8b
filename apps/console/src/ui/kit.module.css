.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-height: 100%;
  padding: 20px 24px;
}
.page:has(> .split) {
  height: 100%;
}
.panel {
  min-width: 0;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
}
.split {
  display: grid;
  flex: 1;
  grid-template-columns: clamp(240px, 28%, 340px) minmax(0, 1fr);
  gap: 16px;
  min-height: 0;
}
.list {
  composes: panel;
  padding: 0;
  overflow-y: auto;
}
.detail {
  display: flex;
  flex-direction: column;
  gap: 16px;
  overflow-y: auto;
}
.detail:focus-visible {
  border-radius: 12px;
  outline: 1px solid var(--outline);
  outline-offset: 3px;
}
.item {
  display: block;
  padding: 10px 14px;
  border-bottom: 1px solid var(--line);
  color: inherit;
  text-decoration: none;
}
.item:hover {
  background: var(--page);
}
.item:focus-visible {
  outline-offset: -2px;
}
.item[aria-current] {
  background: var(--good-tint);
  box-shadow: inset 3px 0 var(--good);
}
.facts {
  display: grid;
  grid-template-columns: minmax(96px, max-content) minmax(0, 1fr);
  gap: 8px 20px;
  align-content: start;
  margin: 0;
}
.facts dt {
  color: var(--secondary);
}
.facts dd {
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.badge {
  display: inline-flex;
  gap: 4px;
  align-items: center;
  padding: 1px 8px;
  vertical-align: top;
  border-radius: 10px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.timeline {
  margin: 0;
  padding: 0;
  list-style: none;
}
.timeline li {
  position: relative;
  padding: 0 0 14px 20px;
  overflow-wrap: anywhere;
}
.timeline li::before {
  content: '';
  position: absolute;
  inset: 8px auto -8px 4px;
  border-left: 1px solid var(--line);
}
.timeline li::after {
  content: '';
  position: absolute;
  top: 5px;
  left: 0;
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: var(--dot);
}
.timeline li:last-child {
  padding-bottom: 0;
}
.timeline li:last-child::before {
  display: none;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr));
  gap: 16px;
}
.wideAndNarrow {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 24px;
}
.wideAndNarrow > :first-child {
  flex: 3 1 400px;
}
.wideAndNarrow > :last-child {
  flex: 1 1 220px;
}
