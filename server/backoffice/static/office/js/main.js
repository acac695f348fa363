import "./dialogs.js";
import "./formsets.js";
import "./liveUpdates.js";
import "./personPicker.js";
import "./requests.js";

document.addEventListener("click", ({ target }) => {
  if (target.closest("[data-print]")) {
    window.print();
  }
});

if (document.querySelector("[data-print='on-load']")) {
  window.addEventListener("load", () => window.print());
}
