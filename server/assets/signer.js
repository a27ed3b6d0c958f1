/** Progressive enhancement of `SignerFields`: reveals the signature pad and loads its library on first use. */
const RESUBMIT_DELAY_MS = 8000;
/** Posted strokes have no timing, from which the pad derives its line width. */
const POINT_INTERVAL_MS = 16;

const section = document.querySelector('[data-signature]');
const canvas = section.querySelector('canvas');
const strokesInput = section.querySelector('input');
const padWidth = canvas.width;

async function createPad() {
  await import('./signature-pad.js');
  // The CSS size is fixed from here on, so turning the phone neither resizes nor clears the pad.
  const { width, height } = canvas.getBoundingClientRect();
  canvas.style.width = `${width}px`;
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  canvas.getContext('2d').scale(devicePixelRatio, devicePixelRatio);

  const pad = new globalThis.SignaturePad(canvas, { penColor: getComputedStyle(canvas).color, minDistance: 2 });
  const formatPoint = ({ x, y }) => [x, y].map((value) => Math.round((value * padWidth) / width)).join(',');
  const parsePoint = (text, index) => {
    const [x, y] = text.split(',').map((value) => (value * width) / padWidth);
    return { x, y, time: index * POINT_INTERVAL_MS, pressure: 0 };
  };
  if (strokesInput.value) {
    pad.fromData(strokesInput.value.split(';').map((stroke) => ({ points: stroke.split(' ').map(parsePoint) })));
  }
  pad.addEventListener('endStroke', () => {
    strokesInput.value = pad
      .toData()
      .map(({ points }) => points.map(formatPoint).join(' '))
      .join(';');
  });
  section.querySelector('button').addEventListener('click', () => {
    pad.clear();
    strokesInput.value = '';
  });
}

// A second press would replace the first response with the spent link's page.
let submittedAt = -Infinity;
strokesInput.form.addEventListener('submit', (event) => {
  if (event.timeStamp - submittedAt < RESUBMIT_DELAY_MS) event.preventDefault();
  else submittedAt = event.timeStamp;
});

section.hidden = false;
section.addEventListener('toggle', createPad, { once: true });
// A refused form or the Back button returns the strokes, and browsers restore form values just before `pageshow`.
addEventListener('pageshow', () => {
  if (strokesInput.value) section.open = true;
});
