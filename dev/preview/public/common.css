/* Inter stands in for the phone's system font. */
* {
  font-family: 'Inter Variable', sans-serif !important;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

.icon {
  display: inline-flex;
  flex: none;
}

.icon svg {
  width: 100%;
  height: 100%;
  fill: currentColor;
}

.icon path[stroke-width] {
  stroke: currentColor;
}

.ionicon-fill-none {
  fill: none;
  stroke: currentColor;
}

.ionicon-stroke-width {
  stroke: currentColor;
  stroke-width: 32px;
}
