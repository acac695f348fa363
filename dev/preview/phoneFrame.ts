/** A narrower window shows the app alone, at the size of the viewport. */
export const MIN_FRAMED_WIDTH = 780;

/** Runs the app in an iframe, so that its window size, modals and media queries are those of a phone. */
export function showPhoneFrame(): void {
  const frame = Object.assign(document.createElement("iframe"), { title: "Phone", src: window.location.href });
  const toolbar = Object.assign(document.createElement("aside"), { id: "toolbar" });
  document.body.className = "framed";
  document.body.replaceChildren(frame, toolbar);
}

/** Returns an empty element beside the phone frame, or null when the app runs without the frame. */
export function createToolbarContainer(): HTMLElement | null {
  const toolbar = window.parent.document.getElementById("toolbar");
  toolbar?.replaceChildren();
  return toolbar?.appendChild(toolbar.ownerDocument.createElement("div")) ?? null;
}
