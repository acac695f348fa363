const dialog = document.getElementById("dialog");
const confirmation = document.getElementById("confirmation");

let hasUnsavedInput = false;

function requestConfirmation(question) {
  document.getElementById("confirmation-question").textContent = question;
  confirmation.returnValue = "";
  confirmation.showModal();
  return new Promise((resolve) => {
    confirmation.addEventListener("close", () => resolve(confirmation.returnValue === "confirm"), { once: true });
  });
}

async function cancelDialog() {
  if (!hasUnsavedInput || (await requestConfirmation(document.body.dataset.discardQuestion))) {
    dialog.close();
  }
}

dialog.addEventListener("htmx:afterSwap", ({ target }) => {
  if (target !== dialog) {
    return;
  }
  if (!dialog.open) {
    hasUnsavedInput = false;
    dialog.showModal();
  }
  dialog.querySelector("[role=alert], [aria-invalid=true]")?.focus();
});

dialog.addEventListener("input", () => {
  hasUnsavedInput = true;
});

dialog.addEventListener("click", ({ target }) => {
  if (target.closest("[data-close-dialog]")) {
    cancelDialog();
  }
});

// Browsers let a page prevent only the first of two consecutive `cancel` events, so Escape is handled here.
dialog.addEventListener("keydown", (event) => {
  if (event.key === "Escape" && !event.defaultPrevented) {
    event.preventDefault();
    cancelDialog();
  }
});

document.addEventListener("office:saved", () => dialog.close());

document.addEventListener("htmx:confirm", async (event) => {
  const { question, issueRequest } = event.detail;
  if (question) {
    event.preventDefault();
    if (await requestConfirmation(question)) {
      issueRequest(true);
    }
  }
});
