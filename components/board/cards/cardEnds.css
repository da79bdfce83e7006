.card-ends {
  display: none;
}
@media (any-hover: hover) {
  .button:hover .card-ends {
    display: contents;
  }
}
.card-ends::before,
.card-ends::after {
  content: '';
  position: absolute;
  top: 0;
  bottom: 0;
  cursor: ew-resize;
}
.card-ends::before {
  left: 0;
  width: var(--start);
}
.card-ends::after {
  right: 0;
  width: var(--finish);
}
