.button.plain {
  margin: 12px 0;
  border: 1.5px solid var(--outline);
  background: none;
}
.record h3 {
  margin: 16px 0 8px;
  font-size: 14px;
}
.record > p {
  margin-bottom: 12px;
}
.record span.typed {
  margin: 0;
}
.fact.wide {
  display: block;
}
.fact.wide dd {
  text-align: left;
}
.record caption {
  display: block;
  margin-bottom: 10px;
  color: var(--muted);
  font-size: 13px;
  text-align: left;
}
.record .fact dt {
  max-width: 45%;
}
.record small {
  display: block;
  color: var(--muted);
  font-size: 13px;
}
.record figure {
  margin: 0 0 16px;
}
.record figcaption,
.seal,
.tone-muted {
  color: var(--muted);
}
.seal {
  font-size: 12px;
  word-break: break-all;
}
.tone-good {
  color: var(--success);
}
.tone-warning {
  color: var(--warning);
}
.tone-bad {
  color: var(--accent);
}
.signature {
  display: block;
  max-width: 100%;
  max-height: 96px;
  margin-left: auto;
  border-radius: 8px;
}
.record table,
.record tbody,
.record tr {
  display: block;
}
.record thead,
.record td:empty {
  display: none;
}
.record tr + tr {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
}
.record td {
  display: flex;
  justify-content: space-between;
  padding: 0;
  font-size: 14px;
  text-align: right;
}
.record td::before {
  content: attr(data-label);
  flex: none;
  margin-right: 16px;
  color: var(--muted);
}
.record td > span {
  min-width: 0;
}
.record td:first-child {
  font-weight: 600;
  text-align: left;
}
.record td:first-child::before {
  content: none;
}
.record .pairs tr {
  display: flex;
  justify-content: space-between;
}
.record .pairs td + td {
  flex: none;
  margin-left: 16px;
}
.record .pairs td::before {
  content: none;
}
