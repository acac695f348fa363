document.addEventListener("click", async ({ target }) => {
  const button = target.closest("#copy-secret");
  if (button) {
    await navigator.clipboard.writeText(button.value);
    button.querySelector("span").textContent = button.dataset.copiedLabel;
  }
});
