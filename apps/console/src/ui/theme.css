body {
  background: var(--page);
  font-size: var(--mantine-font-size-sm);
}
:focus-visible,
.mantine-focus-auto:focus-visible {
  outline: 2px solid var(--good);
  outline-offset: 1px;
}
.mantine-Input-input[data-variant='default']:not([data-error], :focus, :focus-within),
:is(.mantine-Radio-radio, .mantine-Checkbox-input):not(:checked) {
  border-color: var(--outline);
}
.mantine-Anchor-root {
  text-decoration-color: color-mix(in srgb, currentColor 35%, transparent);
  text-underline-offset: 2px;
}
.mantine-Modal-title {
  font-size: var(--mantine-font-size-lg);
  font-weight: 600;
}
.mantine-Table-table {
  --table-border-color: var(--line);
  --table-hover-color: var(--page);
}
.mantine-Table-th {
  color: var(--secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  vertical-align: bottom;
}
.mantine-Tabs-root {
  --tab-border-color: var(--line);
}
.mantine-Tabs-tab {
  padding-inline: 10px;
}
.digits {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
td .mantine-Anchor-root:only-of-type {
  display: inline-block;
  width: max-content;
  max-width: 240px;
}
