const fileInput = document.getElementById("id_file");

// Browsers fire no `change` event when the same file is chosen again, as it is after fixing its errors.
fileInput.addEventListener("click", () => {
  fileInput.value = "";
  document.getElementById("import-result").replaceChildren();
});
