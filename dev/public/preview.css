/* A desktop browser has no safe area. These rules supply the values that env(safe-area-inset-*) has on a phone. */
[style*="safe-area-inset-top"] {
  padding-top: 20px !important;
}

@media (min-height: 780px) {
  [style*="safe-area-inset-top"] {
    padding-top: 47px !important;
    padding-bottom: 34px !important;
  }
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

body.framed {
  display: flex;
  align-items: safe center;
  justify-content: center;
  gap: 24px;
  overflow: auto;
  background: #cdd3dc;
  color: #242424;
  font:
    14px system-ui,
    sans-serif;
}

.framed iframe {
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 44px, 844px);
  border: 10px solid #16181d;
  border-radius: 44px;
  background: #f2f5f8;
}

#toolbar {
  width: 320px;
  max-height: 100vh;
  overflow-y: auto;
}

#toolbar fieldset {
  display: grid;
  gap: 10px;
  min-width: 0;
  margin: 12px 0;
  padding: 14px 16px;
  border: 0;
  border-radius: 12px;
  background: white;
}

#toolbar legend {
  float: left;
  padding: 0;
  font-weight: 700;
}

#toolbar label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

#toolbar select {
  flex: none;
  width: 180px;
  padding: 6px;
  font: inherit;
}

#toolbar [role="alert"] {
  color: #c50f1f;
}
