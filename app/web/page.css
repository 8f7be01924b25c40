/* What components cannot say for themselves. Colours come from them. */
html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
}

/* It takes the focus only so that reading starts there. */
main:focus {
  outline: none;
}

svg {
  flex-shrink: 0;
}

@media (prefers-reduced-motion: no-preference) {
  path {
    transition: stroke-dashoffset 400ms ease-out;
  }
}
