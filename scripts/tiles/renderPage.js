/* eslint-env browser */
/* global maplibregl */

const LOADING_PIXEL_RATIO = 1 / 64;

const container = document.body.appendChild(document.createElement('div'));
const map = new maplibregl.Map({
  container,
  pixelRatio: LOADING_PIXEL_RATIO,
  interactive: false,
  trackResize: false,
  attributionControl: false,
  fadeDuration: 0,
  renderWorldCopies: false,
});

// MapLibre repaints as each part of the data arrives, and software rendering is
// slow. Only the final frame has a full-size canvas and issues its draw calls.
const gl = map.getCanvas().getContext('webgl2');
const drawElements = gl.drawElements.bind(gl);
gl.drawElements = (...args) => {
  if (map.getPixelRatio() !== LOADING_PIXEL_RATIO) {
    drawElements(...args);
  }
};

map.on('styleimagemissing', ({ id }) =>
  map.addImage(id, { width: 4, height: 4, data: new Uint8Array(4 * 4 * 4) }),
);

function waitUntilIdle() {
  return new Promise((resolve, reject) => {
    map.once('idle', resolve);
    map.once('error', event => reject(event.error));
  });
}

window.showArea = async ({ style, center, zoom, width, height }) => {
  await document.fonts.load('500 16px "Inter Variable"', 'Aą');
  container.style.width = `${width}px`;
  container.style.height = `${height}px`;
  map.setStyle(style, { diff: false }).resize().jumpTo({ center, zoom });
  await waitUntilIdle();
};

/** Unlike `setStyle`, this does not process the features again. */
window.changeColors = async style => {
  for (const { id, paint = {} } of style.layers) {
    for (const [property, value] of Object.entries(paint)) {
      map.setPaintProperty(id, property, value);
    }
  }
  await waitUntilIdle();
};

/** Posts the RGBA pixels of the map, bottom row first. */
window.postPixels = async pixelRatio => {
  map.setPixelRatio(pixelRatio);
  map.redraw();
  const { width, height } = map.getCanvas();
  const pixels = new Uint8Array(width * height * 4);
  gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
  map.setPixelRatio(LOADING_PIXEL_RATIO);
  await fetch('/pixels', { method: 'POST', body: new Blob([pixels]) });
};
