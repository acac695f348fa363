const fileInput = document.getElementById("id_file");
const result = document.getElementById("import-result");
const sizeError = document.getElementById("size-error");

// Browsers fire no `change` event when the same file is chosen again, as it is after fixing its errors.
fileInput.addEventListener("click", () => {
  fileInput.value = "";
  result.replaceChildren();
});

// A dropped file fires no `click`, and must not be imported with the previous file's preview.
fileInput.addEventListener("input", () => result.replaceChildren());

// The server can refuse a large file only after the whole upload.
fileInput.form.addEventListener("htmx:beforeRequest", (event) => {
  if (fileInput.files[0]?.size > sizeError.dataset.maxMegabytes * 1024 * 1024) {
    event.preventDefault();
    result.replaceChildren(sizeError.content.cloneNode(true));
  }
});
