/** Progressive enhancement of `SignerFields`: reveals the signature pad and loads its library on first use. */
const RESUBMIT_DELAY_MS = 8000;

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
