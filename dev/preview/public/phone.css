:root {
  color-scheme: light;
  color: #2a2a2a;
  background: #fff;
}

:root[data-theme='dark'] {
  color-scheme: dark;
  color: #f2f2f2;
  background: #2a2a2a;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

input:focus,
textarea:focus {
  outline: none;
}

/* The probe from which react-native-safe-area-context reads the insets. */
body > [style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

/* Gives react-native-web's Switch the size, the thumb and the hit slop of a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    inset-inline-start: 0;
    background: #fff !important;
  }

  &:has(:checked) > :nth-child(2) {
    translate: 20px;
  }

  &:has(:disabled) {
    opacity: 0.5;
  }

  > input {
    top: -7px;
    height: 45px;
  }
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  margin: 0;
  padding: 24px;
  font-size: 13px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  background: Canvas;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  /* Stays legible on any screen, as the system's bars do. */
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--top-inset, 0);
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 7% 0 9%;
  overflow: hidden;
  font-size: 15px;
  font-weight: 600;
}

.status-time::before {
  content: '9:41';
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--bottom-inset, 0px));
  border-radius: 3px;
  background: currentColor;
}

.camera {
  position: absolute;
  inset: 0;
  background: radial-gradient(circle at 50% 38%, #5b5f63, #17181a 75%);
}

.camera[data-torch='true'] {
  filter: brightness(1.7);
}

.picker {
  padding: 20px;
  border: 0;
  border-radius: 20px;
}

.picker::backdrop {
  background: #0007;
}

.picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.picker input {
  grid-column: 1 / -1;
  padding: 0 12px;
}

.picker input,
.picker button {
  min-height: 44px;
  border: 1px solid #8886;
  border-radius: 12px;
  font-size: 17px;
  color: inherit;
  background: none;
}

.picker [type='submit'] {
  color: Canvas;
  background: CanvasText;
}
