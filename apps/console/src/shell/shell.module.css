.shell {
  display: grid;
  grid-template: 52px minmax(0, 1fr) / 216px minmax(0, 1fr);
  min-width: 960px;
  height: 100vh;
}
.header {
  display: flex;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
  padding: 0 24px;
  border-bottom: 1px solid var(--line);
  background: var(--card);
}
.main {
  position: relative;
  overflow: auto;
  outline-offset: -2px;
}
.tag {
  padding: 1px 8px;
  border-radius: 10px;
  background: var(--waiting-tint);
  color: var(--waiting);
  font-size: 12px;
  font-weight: 600;
}
.bar {
  grid-row: 1 / 3;
  padding: 0 10px 16px;
  overflow-y: auto;
  background: var(--brand);
  color: var(--on-brand-soft);
}
.bar :focus-visible {
  outline-color: var(--gold);
}
.name {
  display: flex;
  gap: 8px;
  align-items: center;
  height: 52px;
  padding: 0 6px;
  color: var(--on-brand);
  font-size: 15px;
  font-weight: 600;
}
.section {
  margin: 14px 10px 4px;
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.link {
  display: flex;
  gap: 10px;
  align-items: center;
  height: 32px;
  padding: 0 10px;
  border-radius: 8px;
  color: inherit;
  text-decoration: none;
}
.link:hover,
.link[aria-current] {
  background: rgb(255 255 255 / 10%);
  color: var(--on-brand);
}
.link[aria-current] {
  font-weight: 600;
}
.count {
  min-width: 20px;
  margin-left: auto;
  padding: 0 6px;
  border-radius: 10px;
  background: var(--gold);
  color: var(--brand);
  font-size: 12px;
  font-weight: 600;
  text-align: center;
}
.skip {
  composes: link;
  position: absolute;
  top: -40px;
  background: var(--brand);
}
.skip:focus {
  top: 10px;
  width: 196px;
}
